import { LIMITS, type BadgeProposal } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSearchUsersInfiniteQuery } from '../../../api/moderation';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { BadgeHolderCard, BadgeProposalCard } from './BadgeCards';

const SEARCH_DELAY_MS = 300;

function UserResults({ searchText }: { searchText: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useSearchUsersInfiniteQuery(searchText)}
      getKey={user => user.id}
      renderItem={({ item }) => <BadgeHolderCard key={item.id} user={item} />}
      empty={
        <EmptyState
          illustration="search"
          title={t('moderation.badges.noMatch.title')}
          message={t('moderation.badges.noMatch.message')}
        />
      }
    />
  );
}

function ProposalList({ query }: { query: PagedQuery<BadgeProposal> }): ReactElement {
  const { t } = useTranslation();
  const heading = (
    <Text variant="heading" role="heading">
      {t('moderation.badges.proposals')}
    </Text>
  );
  return (
    <PagedList
      query={query}
      header={query.currentData?.pages[0]?.items.length ? heading : undefined}
      getKey={proposal => proposal.chef.id}
      renderItem={({ item }) => <BadgeProposalCard key={item.chef.id} proposal={item} />}
      empty={
        <EmptyState
          illustration="celebration"
          title={t('moderation.badges.empty.title')}
          message={t('moderation.badges.empty.message')}
        />
      }
    />
  );
}

/** The top_rated proposals, or the users who match the search. */
export function BadgeManager({ proposals }: { proposals: PagedQuery<BadgeProposal> }): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('moderation.badges.search')}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          maxLength={LIMITS.searchQueryMaxLength}
        />
      </View>
      {searchText ? <UserResults searchText={searchText} /> : <ProposalList query={proposals} />}
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm } });
