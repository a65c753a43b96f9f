import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredComponents } from '@/components/shell/useDeferredComponents';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import { SPACING } from '@/constants/layout';
import { filterEntries, sortEntries } from '@/data/journal/search';
import { insertHeadings, type HeadingType } from '@/data/journal/sections';
import type { TastingEntry } from '@/data/journal/types';
import { useDebouncedTrack } from '@/hooks/useDebouncedTrack';
import { useJournalListStore } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { DamagedDataNotice } from './DamagedDataNotice';
import { DeleteEntryDialog } from './DeleteEntryDialog';
import { JournalFilterChips } from './JournalFilterChips';
import { JournalRow } from './JournalRow';

function getHeadingTitle({ date, rating }: TastingEntry, headingType: HeadingType): string {
  if (headingType === 'month') return formatDate(date, 'monthYear');
  return rating === null ? t('common.rating.none') : t('journal.stars', { count: rating });
}

export function JournalList({ entries }: { entries: readonly TastingEntry[] }) {
  const deferred = useDeferredComponents((state) => state.components);
  const { filters, sort, resetFilters } = useJournalListStore((state) => state);
  const [entryToDelete, setEntryToDelete] = useState<TastingEntry | null>(null);

  const matches = useMemo(
    () => sortEntries(filterEntries(entries, filters), sort),
    [entries, filters, sort],
  );
  const headingType = sort === 'newest' || sort === 'oldest' ? 'month' : 'rating';
  const items = useMemo(() => insertHeadings(matches, headingType), [matches, headingType]);
  useDebouncedTrack(
    'journal_searched',
    filters.query.trim() === '' ? null : { resultCount: matches.length },
    filters.query,
  );

  const list = (
    <VirtualList
      testID="journal-list"
      data={items}
      windowSize={5}
      keyExtractor={(item) => item.id}

      renderItem={({ item }) =>
        'firstEntry' in item ? (
          <View style={styles.heading}>
            <Section title={getHeadingTitle(item.firstEntry, headingType)} />
          </View>
        ) : (
          <JournalRow entry={item} onRequestDelete={setEntryToDelete} />
        )
      }
      scrollResetKey={JSON.stringify([filters, sort])}

      ListHeaderComponent={
        <>
          <JournalFilterChips resultCount={matches.length} totalCount={entries.length} />
          <DamagedDataNotice isDismissible />
        </>
      }
      ListEmptyComponent={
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
