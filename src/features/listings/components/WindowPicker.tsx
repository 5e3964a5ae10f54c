import type { PickupWindow } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../../../theme';
import { useAvailabilityLabel } from '../hooks/useAvailabilityLabel';
import type { ListingView } from '../hooks/useListing';
import type { OrderDraft } from '../hooks/useOrderDraft';
import { getWindowAvailability, hasFewPortions } from '../windowAvailability';

interface WindowOptionProps {
  pickupWindow: PickupWindow;
  timeZone: string;
  draft: OrderDraft;
}

function WindowOption({ pickupWindow, timeZone, draft }: WindowOptionProps): ReactElement {
  const styles = useStyles();
  const { formatDay, formatTimeRange, formatWindow } = useFormatters();
  const availabilityLabel = useAvailabilityLabel()(pickupWindow, draft.now);
  const isOpen = getWindowAvailability(pickupWindow, draft.now) === 'open';
  const isSelected = isOpen && pickupWindow.id === draft.selectedWindow?.id;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatWindow(pickupWindow, timeZone)}, ${availabilityLabel}`}
      aria-checked={isSelected}
      disabled={!isOpen}
      haptic="selection"
      onPress={() => draft.selectWindow(pickupWindow.id)}
      style={[styles.option, isSelected && styles.selectedOption, !isOpen && styles.closedOption]}
    >
      <Text variant="caption" color="textMuted">
        {formatDay(pickupWindow.startsAt, timeZone)}
      </Text>
      <Text variant="labelStrong" color={isOpen ? 'text' : 'textMuted'}>
        {formatTimeRange(pickupWindow, timeZone)}
      </Text>
      <Text variant="caption" color={isOpen && hasFewPortions(pickupWindow) ? 'warning' : 'textMuted'}>
        {availabilityLabel}
      </Text>
    </Touchable>
  );
}

function OrderingRule({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="detail" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

export function WindowPicker({ listing, draft }: { listing: ListingView; draft: OrderDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useFormatters();
  const name = useUserName()(listing.chef);
  const isOwnListing = useCurrentUser().id === listing.chef.id;
  const { upcomingWindows, selectedWindow, now } = draft;
  const hasCutoff =
    selectedWindow &&
    getWindowAvailability(selectedWindow, now) === 'open' &&
    new Date(selectedWindow.orderingClosesAt) < new Date(selectedWindow.endsAt);

  if (upcomingWindows.length === 0) {
    return (
      <Section title={t('listings.windows.title')}>
        <Text color="textMuted">
          {isOwnListing || listing.isChefFollowed
            ? t('listings.windows.none')
            : t('listings.windows.noneWithFollowHint', { name })}
        </Text>
      </Section>
    );
  }
  return (
    <Section title={t('listings.windows.title')}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.options}
      >
        {upcomingWindows.map(pickupWindow => (
          <WindowOption key={pickupWindow.id} pickupWindow={pickupWindow} timeZone={listing.timeZone} draft={draft} />
        ))}
      </ScrollView>
      {hasCutoff && (
        <OrderingRule
          icon="timer-sand"
          text={t('listings.windows.cutoff', {
            time: formatDayAndTime(selectedWindow.orderingClosesAt, listing.timeZone),
          })}
        />
      )}
      {listing.maxQuantity ? (
        <OrderingRule
          icon="silverware-fork-knife"
          text={t('listings.windows.maxQuantity', { count: listing.maxQuantity })}
        />
      ) : null}
    </Section>
  );
}

const useStyles = createStyles(colors => ({
  scroller: { marginHorizontal: -SCREEN_MARGIN },
  options: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 2 },
  option: {
    minWidth: 136,
    gap: 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  closedOption: { backgroundColor: colors.surfaceMuted },
}));
