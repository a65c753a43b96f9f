import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ThumbnailRow } from '@/components/styles/ThumbnailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SearchField } from '@/components/ui/SearchField';
import { RADII, SPACING } from '@/constants/layout';
import { useJournalListStore, useJournalStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import { DamagedDataNotice } from './DamagedDataNotice';
import { JournalList } from './JournalList';
import { JournalLoadState } from './JournalLoadState';

function openNewEntry() {
  router.navigate('/entry/new');
}

function AddButton() {
  const { colors } = useTheme();
  return (
    <IconButton
      icon="add"
      size={32}
      color="onAction"
      label={t('journal.logTasting')}
      testID="journal-add"
      onPress={openNewEntry}
      style={[
        styles.addButton,
        { backgroundColor: colors.action, boxShadow: `0 6px 16px ${colors.shadow}` },
      ]}
    />
  );
}

function JournalSearchField() {
  const query = useJournalListStore((state) => state.filters.query);
  const setQuery = useJournalListStore((state) => state.setQuery);
  return (
    <SearchField
      label={t('journal.searchLabel')}
      placeholder={t('journal.searchPlaceholder')}
      query={query}
      onChangeQuery={setQuery}
      testID="journal-search"
    />
  );
}

export function JournalScreen() {
  const isLoaded = useJournalStore((state) => state.status === 'loaded');
  const entries = useJournalStore((state) => state.entries);
  const isEmpty = isLoaded && entries.length === 0;

  return (
    <Screen title={t('common.tabs.journal')} kind="tab" floating={!isEmpty && <AddButton />}>
      {!isLoaded && <JournalLoadState />}
      {isEmpty && (
        <ScrollContent>
          <DamagedDataNotice isDismissible />
          <EmptyState
            illustration={<ThumbnailRow />}
            title={t('journal.empty.title')}
            message={t('journal.empty.message')}
            buttons={[
              {
                label: t('journal.logTasting'),
                icon: 'add',
                testID: 'journal-add',
                onPress: openNewEntry,
              },
              {
                label: t('journal.empty.import'),
                variant: 'secondary',
                onPress: () => router.navigate('/settings/import'),
              },
            ]}
          />
        </ScrollContent>
      )}
      {isLoaded && !isEmpty && (
        <>
          <JournalSearchField />
          <JournalList entries={entries} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: 60,
    height: 60,
    alignSelf: 'flex-end',
    marginBottom: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
