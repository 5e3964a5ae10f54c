import { GRANTABLE_BADGES, type BadgeProposal, type UserSummary } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RowGroup } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { SPACING } from '../../../theme';
import { useBadgeChange } from '../hooks/useBadgeChange';
import { UserRow } from './UserRow';

export function BadgeProposalCard({ proposal: { chef, raterCount } }: { proposal: BadgeProposal }): ReactElement {
  const { t } = useTranslation();
  const changeBadge = useBadgeChange(chef);
  return (
    <Card>
      <UserRow user={chef} detail={t('moderation.badges.raters', { count: raterCount })} />
      <Button
        variant="tonal"
        size="small"
        icon="medal"
        label={t('moderation.badges.grantTopRated')}
        onPress={() => changeBadge('top_rated', true)}
        requiresConnection
      />
    </Card>
  );
}

export function BadgeHolderCard({ user }: { user: UserSummary }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const changeBadge = useBadgeChange(user);
  return (
    <RowGroup>
      <View style={styles.user}>
        <UserRow user={user} />
      </View>
      {GRANTABLE_BADGES.map(badge => (
        <SwitchRow
          key={badge}
          label={t(`common.badges.${badge}.name`)}
          isOn={user.badges.includes(badge)}
          isDisabled={!isOnline}
          onChange={isGranted => changeBadge(badge, isGranted)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ user: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
