import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';

const STAR_VALUES = [1, 2, 3, 4, 5];
const VERDICT_KEYS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

export function Stars({ stars, size }: { stars: number; size: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="img" aria-label={t('ratings.stars', { count: stars })} style={styles.row}>
      {STAR_VALUES.map(value => (
        <Icon key={value} name={value <= stars ? 'star' : 'star-outline'} size={size} color="star" />
      ))}
    </Row>
  );
}

interface StarPickerProps {
  /** Undefined until the user has chosen. */
  stars: number | undefined;
  onChange(stars: number): void;
}

export function StarPicker({ stars = 0, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation();
  const verdictKey = VERDICT_KEYS[stars - 1];
  return (
    <>
      <Row role="radiogroup" aria-label={t('ratings.question')} style={styles.row}>
        {STAR_VALUES.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('ratings.stars', { count: value })}
            aria-checked={value === stars}
            haptic="selection"
            onPress={() => onChange(value)}
            style={styles.target}
          >
            <Icon
              name={value <= stars ? 'star' : 'star-outline'}
              size={44}
              color={value <= stars ? 'star' : 'fieldBorder'}
            />
          </Touchable>
        ))}
      </Row>
      <Text variant="bodyStrong" color={verdictKey ? 'primary' : 'textMuted'} align="center">
        {t(verdictKey ? `ratings.verdicts.${verdictKey}` : 'ratings.question')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  target: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
});
