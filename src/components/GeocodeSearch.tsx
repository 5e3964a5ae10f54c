import type { Coordinates, GeocodeKind, GeocodeResult } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useListGeocodeResultsQuery } from '../api/geocoding';
import { Card } from './Card';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Notice } from './Notice';
import { SearchField } from './SearchField';
import { RowGroup } from './Section';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useErrorMessage } from '../hooks/useErrorMessage';

const DEBOUNCE_DELAY_MS = 250;

const ICON_BY_KIND: Record<GeocodeKind, IconName> = {
  address: 'home-outline',
  street: 'road-variant',
  intersection: 'sign-direction',
  neighbourhood: 'home-group',
  park: 'tree-outline',
  market: 'storefront-outline',
  station: 'train',
  postcode: 'mailbox-outline',
  landmark: 'map-marker-outline',
  town: 'city-variant-outline',
};

interface GeocodeSearchProps {
  label: string;
  /** Ranks nearer results first. */
  origin?: Coordinates;
  autoFocus?: boolean;
  onSelect(result: GeocodeResult): void;
}

type SuggestionsProps = Pick<GeocodeSearchProps, 'origin' | 'onSelect'> & { query: string };

function SuggestionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="40%" height={12} />
      </Card>
    </Skeleton>
  );
}

function Suggestions({ query, origin, onSelect }: SuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // data, unlike currentData, keeps the previous suggestions on screen while the next ones load.
  const { data, error, isFetching, refetch } = useListGeocodeResultsQuery({ q: query, origin });
  const results = data?.items ?? [];

  if (error && !isFetching) {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (results.length === 0) {
    return isFetching ? (
      <SuggestionSkeleton />
    ) : (
      <Notice
        tone="neutral"
        icon="map-marker-question-outline"
        title={t('common.geocode.noResults', { query })}
        message={t('common.geocode.noResultsHint')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {results.map(result => (
          <ListRow
            key={`${result.label}:${result.lat},${result.lng}`}
            icon={ICON_BY_KIND[result.kind]}
            label={result.label}
            description={[t(`common.geocode.kinds.${result.kind}`), result.areaLabel].filter(Boolean).join(' · ')}
            trailing={null}
            onPress={() => onSelect(result)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted" align="center">
        {t('common.geocode.attribution')}
      </Text>
    </>
  );
}

/** A search field with its suggestions below it. The parent provides the scroll view. */
export function GeocodeSearch({ label, origin, autoFocus, onSelect }: GeocodeSearchProps): ReactElement {
  const [text, setText] = useState('');
  const [isResultSelected, setIsResultSelected] = useState(false);
  const typedQuery = isResultSelected ? '' : text.trim();
  const debouncedQuery = useDebouncedValue(typedQuery, DEBOUNCE_DELAY_MS);

  function changeText(newText: string): void {
    setText(newText);
    setIsResultSelected(false);
  }

  function selectResult(result: GeocodeResult): void {
    setText(result.label);
    setIsResultSelected(true);
    Keyboard.dismiss();
    onSelect(result);
  }

  return (
    <Column gap="sm">
      <SearchField label={label} value={text} onChangeText={changeText} autoFocus={autoFocus} />
      {typedQuery !== '' && debouncedQuery !== '' && (
        <Suggestions query={debouncedQuery} origin={origin} onSelect={selectResult} />
      )}
    </Column>
  );
}
