import type { Listing } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListOwnListingsInfiniteQuery } from '../../../api/listings';
import { listPageItems } from '../../../api/pages';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { TabHeader } from '../../../components/ScreenHeader';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { OwnListingCard } from '../components/OwnListingCard';
import { useListingActions } from '../hooks/useListingActions';

function ListingMenu({ listing, onClose }: { listing: Listing; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();
  const { setPublished, confirmDeletion } = useListingActions();

  return (
    <ActionSheet
      isOpen
      title={listing.name}
      onClose={onClose}
      actions={[
        !listing.isRemoved && {
          label: t(listing.published ? 'listingEditor.actions.unpublish' : 'listingEditor.actions.publish'),
          icon: listing.published ? 'eye-off-outline' : 'eye-outline',
          isDisabled,
          onPress: () => setPublished(listing, !listing.published),
        },
        !listing.isRemoved && {
          label: t('listingEditor.actions.duplicate'),
          icon: 'content-copy',
          isDisabled,
          onPress: () => navigation.navigate('ListingEditor', { sourceListingId: listing.id }),
        },
        {
          label: t('listingEditor.actions.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          isDisabled,
          onPress: () => confirmDeletion(listing),
        },
      ]}
    />
  );
}

export function OwnListingListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listings = useListOwnListingsInfiniteQuery();
  const [menuListing, setMenuListing] = useState<Listing>();
  const hasListings = listPageItems(listings.currentData).length > 0;
  const addAction = { label: t('listingEditor.add'), onPress: () => navigation.navigate('ListingEditor', {}) };

  return (
    <Screen header={<TabHeader title={t('listingEditor.title')} />}>
      <PagedList
        query={listings}
        getKey={listing => listing.id}
        renderItem={({ item }) => (
          <OwnListingCard
            listing={item}
            onPress={() => navigation.navigate('ListingEditor', { listingId: item.id })}
            onOptionsPress={() => setMenuListing(item)}
          />
        )}
        empty={
          <EmptyState
            illustration="pot"
            title={t('listingEditor.empty.title')}
            message={t('listingEditor.empty.message')}
            action={addAction}
          />
        }
      />
      {hasListings && (
        <ScreenFooter>
          <Button icon="plus" {...addAction} requiresConnection />
        </ScreenFooter>
      )}
      {menuListing && <ListingMenu listing={menuListing} onClose={() => setMenuListing(undefined)} />}
    </Screen>
  );
}
