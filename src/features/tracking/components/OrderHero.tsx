import type { Order, OrderStatus } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { Column } from '../../../components/Layout';
import { Photo } from '../../../components/Photo';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import type { IllustrationName } from '../../../theme/illustrations';
import type { Headline } from '../hooks/useStatusHeadline';

const ILLUSTRATION_BY_STATUS: Partial<Record<OrderStatus, IllustrationName>> = {
  completed: 'celebration',
  no_show: 'hourglass',
};

/** The outcome of an order that is no longer open, under its handoff photo or an illustration. */
export function OrderHero({ order, headline }: { order: Order; headline: Headline }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column align="center" gap="lg">
      {order.handoffPhotoUrl ? (
        <Photo
          url={order.handoffPhotoUrl}
          size="full"
          isPrivate
          accessibilityLabel={t('tracking.handoff.photo')}
          style={styles.photo}
        />
      ) : (
        <View style={styles.backdrop}>
          <Illustration name={ILLUSTRATION_BY_STATUS[order.status] ?? 'plate'} size={72} />
        </View>
      )}
      <Column gap="xs" style={styles.texts}>
        <Text variant="title" align="center" role="heading">
          {headline.title}
        </Text>
        <Text color="textMuted" align="center">
          {headline.detail}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.card },
  backdrop: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.illustrationBackdrop },
  texts: { alignSelf: 'stretch', paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
}));
