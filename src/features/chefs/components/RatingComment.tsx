import type { Rating } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import { Stars } from '../../ratings/components/Stars';

export function RatingComment({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatters();
  const name = useUserName()({ displayName: rating.authorName });

  return (
    <Row align="flex-start" gap="xs" style={styles.row}>
      <Column isFlexible gap="xs" style={styles.texts}>
        <Row isWrapping>
          <Text variant="labelStrong">{name}</Text>
          <Stars stars={rating.stars} size={16} />
        </Row>
        <Text>{rating.comment}</Text>
        <Text variant="caption" color="textMuted">
          {`${rating.listingName} · ${formatAge(rating.createdAt)}`}
        </Text>
      </Column>
      <IconButton
        icon="flag-outline"
        label={t('chefs.profile.reportComment', { name })}
        onPress={() => navigation.navigate('Report', { targetType: 'rating', targetId: rating.id })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  texts: { paddingVertical: SPACING.md },
});
