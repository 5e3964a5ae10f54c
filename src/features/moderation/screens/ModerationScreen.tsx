import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  useListBadgeProposalsInfiniteQuery,
  useListOpenReportsInfiniteQuery,
  useListVerificationRequestsInfiniteQuery,
} from '../../../api/moderation';
import { Chip } from '../../../components/Chip';
import type { PagedQuery } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StackHeader } from '../../../components/ScreenHeader';
import { SCREEN_MARGIN, SPACING } from '../../../theme';
import { BadgeManager } from '../components/BadgeManager';
import { DecisionLog } from '../components/DecisionLog';
import { ReportQueue } from '../components/ReportQueue';
import { VerificationQueue } from '../components/VerificationQueue';

const TAB_NAMES = ['reports', 'verifications', 'badges', 'decisions'] as const;
type TabName = (typeof TAB_NAMES)[number];

/** "Reports · 2", or "Reports · 20+" while more pages remain. */
function appendCount(label: string, query: PagedQuery<unknown> | undefined): string {
  const itemCount = query?.currentData?.pages.flatMap(page => page.items).length;
  return itemCount ? `${label} · ${itemCount}${query.hasNextPage ? '+' : ''}` : label;
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<TabName>('reports');
  const queues = {
    reports: useListOpenReportsInfiniteQuery(),
    verifications: useListVerificationRequestsInfiniteQuery(),
    badges: useListBadgeProposalsInfiniteQuery(),
    decisions: undefined,
  };

  return (
    <Screen header={<StackHeader title={t('moderation.title')} />}>
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.tabBar}
        contentContainerStyle={styles.tabs}
      >
        {TAB_NAMES.map(tab => (
          <Chip
            key={tab}
            role="radio"
            label={appendCount(t(`moderation.tabs.${tab}`), queues[tab])}
            isSelected={tab === selectedTab}
            onPress={() => setSelectedTab(tab)}
          />
        ))}
      </ScrollView>
      {selectedTab === 'reports' && <ReportQueue query={queues.reports} />}
      {selectedTab === 'verifications' && <VerificationQueue query={queues.verifications} />}
      {selectedTab === 'badges' && <BadgeManager proposals={queues.badges} />}
      {selectedTab === 'decisions' && <DecisionLog />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
});
