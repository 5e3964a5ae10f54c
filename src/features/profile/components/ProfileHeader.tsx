import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOrdersInfiniteQuery } from '../../../api/orders';
import { listPageItems } from '../../../api/pages';
import { Avatar } from '../../../components/Avatar';
import { GradientHeader } from '../../../components/GradientHeader';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useMode } from '../../../hooks/useMode';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, RADIUS, SPACING } from '../../../theme';

const MAX_HEADER_FONT_SCALE = 1.4;
const MAX_TITLE_LENGTH = 20;

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <Column isFlexible accessible style={styles.figure}>
      <Text variant="title" color="onGradient" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="onGradient" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {label}
      </Text>
    </Column>
  );
}

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const user = useCurrentUser();
  const { currentData, hasNextPage } = useListOrdersInfiniteQuery({ role: useMode(), state: 'active' });
  const orderCount = currentData && listPageItems(currentData).length;

  return (
    <GradientHeader>
      <Row gap="md">
        <Avatar user={user} size={60} />
        <Column isFlexible>
          <Text
            variant={user.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            color="onGradient"
            role="heading"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {user.displayName}
          </Text>
          <Text variant="detail" color="onGradient" numberOfLines={1} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {user.email}
          </Text>
        </Column>
      </Row>
      <Row align="stretch">
        <Figure
          value={`${orderCount ?? '–'}${hasNextPage ? '+' : ''}`}
          label={t('profile.figures.activeOrders', { count: orderCount ?? 0 })}
        />
        {user.rating && <Figure value={formatNumber(user.rating.average, 1)} label={t('profile.figures.rating')} />}
        <Figure value={String(new Date(user.createdAt).getFullYear())} label={t('profile.figures.memberSince')} />
      </Row>
    </GradientHeader>
  );
}

const useStyles = createStyles(colors => ({
  figure: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.gradientTile,
  },
}));
