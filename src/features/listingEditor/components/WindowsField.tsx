import type { Listing } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { FieldError } from '../../../components/FieldError';
import { FieldAnchor } from '../../../components/FormBody';
import { ListRow } from '../../../components/ListRow';
import { RowGroup, Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import type { ListingFormControl } from '../listingForm';
import {
  changeTimeZone,
  copyWindows,
  isSameWindow,
  sortWindows,
  suggestWindow,
  type WindowDraft,
} from '../windowDraft';
import { WindowForm } from './WindowForm';
import { WindowRow } from './WindowRow';

const COLLAPSED_WINDOW_COUNT = 5;

interface WindowsFieldProps {
  control: ListingFormControl;
  timeZone: string;
  /** The stored listing, whose last window suggests the next one. */
  listing: Listing | undefined;
  otherListings: Listing[];
}

export function WindowsField({ control, timeZone, listing, otherListings }: WindowsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatWindow } = useFormatters();
  const { value: drafts, onChange, ref } = useController({ control, name: 'windows' }).field;
  const { errors } = useFormState({ control, name: 'windows' });
  // An index past the last draft adds a window.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  const shownDrafts = isExpanded || errors.windows ? drafts : drafts.slice(0, COLLAPSED_WINDOW_COUNT);
  const editedDraft = editedIndex === null ? undefined : drafts[editedIndex];
  const otherDrafts = drafts.filter(draft => draft !== editedDraft);
  const copyActions = otherListings.flatMap(source => {
    const copies = copyWindows(source.windows, clock.now())
      .map(copy => changeTimeZone(copy, source.timeZone, timeZone))
      .filter(copy => !drafts.some(draft => isSameWindow(draft, copy)));
    const [firstCopy] = copies;
    if (!firstCopy) {
      return [];
    }
    const description = t('listingEditor.windows.copyCount', {
      count: copies.length,
      first: formatWindow(firstCopy, timeZone),
    });
    return {
      icon: 'content-copy' as const,
      label: source.name,
      description,
      onPress: () => setDrafts([...drafts, ...copies]),
    };
  });

  function setDrafts(newDrafts: WindowDraft[]): void {
    onChange(sortWindows(newDrafts));
    setEditedIndex(null);
    setIsExpanded(true);
  }

  return (
    <FieldAnchor ref={ref}>
      <Section
        title={t('listingEditor.windows.title')}
        description={t(drafts.length > 0 ? 'listingEditor.windows.description' : 'listingEditor.windows.none')}
      >
        <FieldError message={errors.windows?.message} />
        <RowGroup>
          {shownDrafts.map((draft, index) => (
            <WindowRow
              key={index}
              draft={draft}
              timeZone={timeZone}
              error={errors.windows?.[index]?.message}
              onPress={() => setEditedIndex(index)}
            />
          ))}
          {shownDrafts.length < drafts.length && (
            <ListRow
              icon="chevron-down"
              label={t('listingEditor.windows.showAll', { count: drafts.length })}
              trailing={null}
              onPress={() => setIsExpanded(true)}
            />
          )}
          <ListRow icon="plus" label={t('listingEditor.windows.add')} onPress={() => setEditedIndex(drafts.length)} />
          {copyActions.length > 0 && (
            <ListRow
              icon="content-copy"
              label={t('listingEditor.windows.copy')}
              onPress={() => setIsCopySheetOpen(true)}
            />
          )}
        </RowGroup>
        <Sheet
          isOpen={editedIndex !== null}
          title={t('listingEditor.window.title')}
          onClose={() => setEditedIndex(null)}
        >
          <WindowForm
            draft={editedDraft ?? suggestWindow(drafts.at(-1) ?? listing?.windows.at(-1), timeZone, clock.now())}
            otherWindows={otherDrafts}
            timeZone={timeZone}
            onSave={draft => setDrafts([...otherDrafts, draft])}
            onRemove={editedDraft && (() => setDrafts(otherDrafts))}
          />
        </Sheet>
        <ActionSheet
          isOpen={isCopySheetOpen}
          title={t('listingEditor.windows.copyTitle')}
          actions={copyActions}
          onClose={() => setIsCopySheetOpen(false)}
        />
      </Section>
    </FieldAnchor>
  );
}
