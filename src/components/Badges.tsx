import type { Badge } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touchable } from './Touchable';

const APPEARANCE_BY_BADGE: Record<Badge, { icon: IconName; tone: Tone }> = {
  verified_id: { icon: 'check-decagram', tone: 'success' },
  verified_location: { icon: 'map-marker-check', tone: 'info' },
  top_rated: { icon: 'medal', tone: 'primary' },
};

interface BadgesProps {
  badges: Badge[];
  /** "icons" fits beside a name. "tags" also shows each badge's name. */
  variant?: 'icons' | 'tags';
}

function BadgeIcon({ badge, size }: { badge: Badge; size: number }): ReactElement {
  const { icon, tone } = APPEARANCE_BY_BADGE[badge];
  return <Icon name={icon} size={size} color={TONES[tone].foreground} />;
}

/** A user's badges. A tap explains what each one means. */
export function Badges({ badges, variant = 'icons' }: BadgesProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  if (badges.length === 0) {
    return null;
  }
  const getName = (badge: Badge): string => t(`common.badges.${badge}.name`);

  return (
    <>
      <Touchable
        onPress={() => setIsExplanationOpen(true)}
        aria-label={badges.map(getName).join(', ')}
        hitSlop={14}
        style={variant === 'tags' && styles.shrinking}
      >
        <Row gap="xs" isWrapping={variant === 'tags'}>
          {badges.map(badge =>
            variant === 'tags' ? (
              <Tag key={badge} label={getName(badge)} {...APPEARANCE_BY_BADGE[badge]} />
            ) : (
              <BadgeIcon key={badge} badge={badge} size={17} />
            ),
          )}
        </Row>
      </Touchable>
      <Sheet isOpen={isExplanationOpen} title={t('common.badges.title')} onClose={() => setIsExplanationOpen(false)}>
        {badges.map(badge => (
          <Row key={badge} gap="md" align="flex-start">
            <BadgeIcon badge={badge} size={26} />
            <Column isFlexible>
              <Text variant="bodyStrong">{getName(badge)}</Text>
              <Text variant="detail" color="textMuted">
                {t(`common.badges.${badge}.explanation`)}
              </Text>
            </Column>
          </Row>
        ))}
        <Notice tone="neutral" icon="information-outline" message={t('common.badges.disclaimer')} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
