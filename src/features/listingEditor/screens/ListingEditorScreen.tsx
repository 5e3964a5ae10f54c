import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { RADIUS } from '../../../theme';
import { ListingForm } from '../components/ListingForm';
import { useListingEditorData, type ListingEditorData } from '../hooks/useListingEditorData';
import { createBlankValues, createDuplicateValues, createEditValues } from '../listingForm';

function EditorSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={156} radius={RADIUS.card} />
      <SkeletonBlock height={16} width="30%" />
      <SkeletonBlock height={52} radius={RADIUS.control} />
      <SkeletonBlock height={16} width="40%" />
      <SkeletonBlock height={52} radius={RADIUS.control} />
      <SkeletonBlock height={16} width="30%" />
      <SkeletonBlock height={96} radius={RADIUS.control} />
    </Skeleton>
  );
}

function EditorContent({ data, isEditing }: { data: ListingEditorData; isEditing: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, locale } = useServices();
  const { source, activePoints, ownListings } = data;
  const listing = isEditing ? source : undefined;
  const formProps = { listing, activePoints, otherListings: ownListings.filter(({ id }) => id !== listing?.id) };

  if (source) {
    const initialValues = (isEditing ? createEditValues : createDuplicateValues)(source, clock.now());
    return (
      <ListingForm
        {...formProps}
        initialValues={initialValues}
        initialTimeZone={source.timeZone}
        initialPhoto={source}
      />
    );
  }

  const [newestListing] = ownListings;
  const defaultPoint = activePoints.find(point => point.id === newestListing?.pickupPointId) ?? activePoints[0];
  if (!defaultPoint) {
    return (
      <ScreenBody>
        <EmptyState
          illustration="house"
          title={t('listingEditor.noPoint.title')}
          message={t('listingEditor.noPoint.message')}
          action={{ label: t('pickupPoints.add'), onPress: () => navigation.navigate('PickupPointEditor', {}) }}
        />
      </ScreenBody>
    );
  }
  const initialValues = createBlankValues(defaultPoint, newestListing?.currency ?? locale.getCurrency(), clock.now());
  return <ListingForm {...formProps} initialValues={initialValues} initialTimeZone={defaultPoint.timeZone} />;
}

export function ListingEditorScreen({ route }: ScreenProps<'ListingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { listingId, sourceListingId } = route.params;
  const { data, error, refetch } = useListingEditorData(listingId ?? sourceListingId);

  return (
    <Screen
      header={<StackHeader title={t(listingId ? 'listingEditor.editor.editTitle' : 'listingEditor.editor.newTitle')} />}
    >
      {data ? (
        <EditorContent key={listingId} data={data} isEditing={listingId !== undefined} />
      ) : (
        <ScreenBody>{error ? <ErrorState error={error} onRetry={refetch} /> : <EditorSkeleton />}</ScreenBody>
      )}
    </Screen>
  );
}
