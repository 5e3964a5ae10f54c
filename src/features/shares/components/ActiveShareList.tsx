import type { ActiveShare } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListSharesQuery, useRevokeShareMutation } from '../../../api/shares';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RowGroup, Section } from '../../../components/Section';
import { RowListSkeleton } from '../../../components/Skeleton';
import { useErrorMessage, useErrorToast } from '../../../hooks/useErrorMessage';
import { useNow } from '../../../hooks/useNow';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { isShareExpired } from '../liveShare';

const CLOCK_INTERVAL_MS = 5_000;

function ActiveShareRow({ share }: { share: ActiveShare }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const name = useUserName()({ displayName: share.recipientName });
  const [revokeShare] = useRevokeShareMutation();
  const showError = useErrorToast();
  return (
    <ListRow
      label={t('shares.list.recipient', { name })}
      description={`${t('shares.endsAt', { time: formatTime(share.expiresAt) })} · ${share.listingName}`}
      trailing={
        <Button
          variant="danger"
          size="small"
          label={t('shares.list.revoke')}
          accessibilityLabel={t('shares.list.revokeLabel', { name })}
          onPress={() => revokeShare(share).unwrap().catch(showError)}
          requiresConnection
        />
      }
    />
  );
}

function ActiveShareRows(): ReactElement {
  const { t } = useTranslation();
  const { data: shares, error, refetch } = useListSharesQuery();
  const getErrorMessage = useErrorMessage();
  const now = useNow(CLOCK_INTERVAL_MS);

  if (!shares) {
    return error ? (
      <Notice
        tone="neutral"
        icon="cloud-alert-outline"
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    ) : (
      <RowListSkeleton rowCount={1} />
    );
  }
  const activeShares = shares.filter(share => !isShareExpired(share, now));
  return (
    <RowGroup>
      {activeShares.length === 0 && (
        <ListRow
          icon="map-marker-off-outline"
          label={t('shares.list.empty')}
          description={t('shares.list.emptyHint')}
        />
      )}
      {activeShares.map(share => (
        <ActiveShareRow key={share.id} share={share} />
      ))}
    </RowGroup>
  );
}

export function ActiveShareList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('shares.list.title')}>
      <ActiveShareRows />
    </Section>
  );
}
