import type { FollowedChef } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { RatingSummary } from '../../../components/RatingSummary';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useUserName } from '../../../hooks/useUserName';
import { SPACING } from '../../../theme';
import { FollowButton } from './FollowButton';

export function FollowedChefCard({ chef }: { chef: FollowedChef }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = chef.currentListingCount;

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('ChefProfile', { chefId: chef.id })} style={styles.link}>
        <Avatar user={chef} size={48} />
        <Column isFlexible gap="xs">
          <Text variant="heading">{useUserName()(chef)}</Text>
          <RatingSummary rating={chef.rating} />
          {chef.bio !== '' && (
            <Text variant="detail" color="textMuted" numberOfLines={2}>
              {chef.bio}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" size={22} color="textMuted" />
      </Touchable>
      <Row justify="space-between" isWrapping>
        <Tag
          tone={count > 0 ? 'success' : 'neutral'}
          icon="pot-steam-outline"
          label={count > 0 ? t('chefs.followed.listingCount', { count }) : t('chefs.followed.noListings')}
        />
        <FollowButton key={chef.id} chef={chef} isFollowed />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
