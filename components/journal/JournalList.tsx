import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredComponents } from '@/components/shell/useDeferredComponents';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/constants/layout';
import { filterEntries, sortEntries } from '@/data/journal/search';
import { insertHeadings, type JournalItem } from '@/data/journal/sections';
import type { TastingEntry } from '@/data/journal/types';
import { useDebouncedTrack } from '@/hooks/useDebouncedTrack';
import { useJournalListStore } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { DamagedDataNotice } from './DamagedDataNotice';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { JournalFilterChips } from './JournalFilterChips';
import { JournalRow } from './JournalRow';

/** FlashList lays out every item that it is given, so it starts with few and doubles on demand. */
const INITIAL_ENTRY_LIMIT = 60;

function getHeadingTitle(item: Exclude<JournalItem, { type: 'entry' }>): string {
  if (item.type === 'month') return formatDate(item.date, 'monthYear');
  return item.rating === null
    ? t('common.rating.none')
    : t('journal.stars', { count: item.rating });
}

export function JournalList({ entries }: { entries: readonly TastingEntry[] }) {
  const deferred = useDeferredComponents((state) => state.components);
  const { filters, sort, resetFilters } = useJournalListStore((state) => state);
  const [entryToDelete, setEntryToDelete] = useState<TastingEntry | null>(null);

  const listKey = JSON.stringify([filters, sort]);
  const [paging, setPaging] = useState({ listKey, entryLimit: INITIAL_ENTRY_LIMIT });
  const entryLimit = paging.listKey === listKey ? paging.entryLimit : INITIAL_ENTRY_LIMIT;

  const matches = useMemo(
    () => sortEntries(filterEntries(entries, filters), sort),
    [entries, filters, sort],
  );
  const headingType = sort === 'newest' || sort === 'oldest' ? 'month' : 'rating';
  const items = useMemo(
    () => insertHeadings(matches.slice(0, entryLimit), headingType),
    [matches, entryLimit, headingType],
  );
  useDebouncedTrack(
    'journal_searched',
    filters.query.trim() === '' ? null : { resultCount: matches.length },
    filters.query,
  );

  const list = (
    <VirtualList
      testID="journal-list"
      items={items}
      getKey={(item) => item.key}
      getType={(item) => item.type}
      renderItem={(item) =>
        item.type === 'entry' ? (
          <JournalRow entry={item.entry} onRequestDelete={setEntryToDelete} />
        ) : (
          <View style={styles.heading}>
            <Section title={getHeadingTitle(item)} />
          </View>
        )
      }
      scrollResetKey={listKey}
      onEndReached={() => {
        if (entryLimit < matches.length) setPaging({ listKey, entryLimit: entryLimit * 2 });
      }}
      header={
        <>
          <JournalFilterChips resultCount={matches.length} totalCount={entries.length} />
          <DamagedDataNotice />
        </>
      }
      emptyState={
        <EmptyState
          title={t('journal.noMatch.title')}
          message={t('journal.noMatch.message')}
          buttons={[{ label: t('common.clearFilters'), onPress: resetFilters }]}
        />
      }
    />
  );

  return (
    <>
      {deferred ? <deferred.GestureHandlerRootView>{list}</deferred.GestureHandlerRootView> : list}
      {entryToDelete && (
        <DeleteEntryDialog entry={entryToDelete} onClose={() => setEntryToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: SPACING.sm } });
