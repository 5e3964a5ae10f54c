import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { FormTextField } from '../../../components/TextField';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useUserName } from '../../../hooks/useUserName';
import { PaymentMethods } from '../../chefs/components/PaymentMethods';
import { useOrderDraft, type OrderDraftOptions } from '../hooks/useOrderDraft';
import { ListingFacts } from './ListingFacts';
import { ListingLayout } from './ListingLayout';
import { OrderBar, OwnListingBar } from './OrderBar';
import { PickupLocation } from './PickupLocation';
import { WindowPicker } from './WindowPicker';

export function ListingContent({ notice, ...draftOptions }: OrderDraftOptions & { notice: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { listing, isLoaded } = draftOptions;
  const draft = useOrderDraft(draftOptions);
  const chefName = useUserName()(listing.chef);
  const isOwnListing = useCurrentUser().id === listing.chef.id;

  return (
    <Screen>
      <ListingLayout listing={listing}>
        {notice}
        <ListingFacts listing={listing} />
        <WindowPicker listing={listing} draft={draft} />
        {listing.location && <PickupLocation listing={listing} location={listing.location} />}
        {listing.paymentMethods && <PaymentMethods methods={listing.paymentMethods} />}
        {isLoaded && !isOwnListing && draft.upcomingWindows.length > 0 && (
          <FormTextField
            control={draft.noteControl}
            name="note"
            label={t('listings.note.label', { name: chefName })}
            placeholder={t('listings.note.placeholder')}
            isOptional
            multiline
          />
        )}
      </ListingLayout>
      {isOwnListing ? (
        <OwnListingBar listingId={listing.id} />
      ) : (
        <OrderBar listing={listing} isLoaded={isLoaded} draft={draft} />
      )}
    </Screen>
  );
}
