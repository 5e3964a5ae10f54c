import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { FieldAnchor, type FieldAnchorHandle } from '../../../components/FormBody';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme';
import type { WindowDraft } from '../windowDraft';

interface WindowRowProps {
  draft: WindowDraft;
  timeZone: string;
  /** The server's refusal of this window. It scrolls the row into view. */
  error: string | undefined;
  onPress(): void;
}

export function WindowRow({ draft, timeZone, error, onPress }: WindowRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const anchor = useRef<FieldAnchorHandle>(null);
  const { portions, portionsTaken, repeatWeekCount } = draft;
  const details = [
    portionsTaken > 0
      ? t('listingEditor.ordered', { taken: portionsTaken, portions })
      : t('listingEditor.windows.portions', { count: portions }),
    repeatWeekCount > 0 && t('listingEditor.windows.repeats', { count: repeatWeekCount }),
  ];

  useEffect(() => {
    if (error) {
      anchor.current?.focus();
    }
  }, [error]);

  return (
    <FieldAnchor ref={anchor}>
      <ListRow
        icon={repeatWeekCount > 0 ? 'calendar-sync-outline' : 'clock-outline'}
        label={formatWindow(draft, timeZone)}
        description={details.filter(Boolean).join(' · ')}
        onPress={onPress}
      />
      {error && (
        <Column style={styles.error}>
          <FieldError message={error} />
        </Column>
      )}
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
