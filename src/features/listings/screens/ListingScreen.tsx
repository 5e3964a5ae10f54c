import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/requestError';
import { ErrorState } from '../../../components/ErrorState';
import { Notice } from '../../../components/Notice';
import { Screen, ScreenBody } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/types';
import { ListingContent } from '../components/ListingContent';
import { ListingSkeleton, UnavailableListing } from '../components/ListingFallbacks';
import { useListing } from '../hooks/useListing';

export function ListingScreen({ route, navigation }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { listingId, quantity = 1 } = route.params;
  const { listing, isLoaded, cardWindowId, error, refetch } = useListing(listingId);
  const isUnavailable = toRequestError(error).code === 'not_found';

  if (!listing && !error) {
    return <ListingSkeleton />;
  }
  if (!listing || isUnavailable) {
    return (
      <Screen header={<StackHeader title={t('listings.title')} />}>
        <ScreenBody>
          {isUnavailable ? <UnavailableListing /> : <ErrorState error={error} onRetry={refetch} />}
        </ScreenBody>
      </Screen>
    );
  }

  const failureNotice = isOnline && !isLoaded && error !== undefined && (
    <Notice
      tone="warning"
      icon="history"
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );

  return (
    <ListingContent
      listing={listing}
      isLoaded={isLoaded}
      preferredWindowId={cardWindowId}
      initialQuantity={quantity}
      notice={failureNotice}
      onCreated={orderId => navigation.replace('Order', { orderId, isJustCreated: true })}
    />
  );
}
