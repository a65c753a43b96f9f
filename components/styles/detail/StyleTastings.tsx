import { EntryCard } from '@/components/journal/EntryCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { StyleId } from '@/content/styleIds';
import { groupEntriesByStyle } from '@/data/journal/entriesByStyle';
import { openEntry, openTab } from '@/hooks/navigation';
import { useJournalListStore, useJournalStore } from '@/hooks/useStores';
import { t } from '@/i18n';

const MAX_VISIBLE_ENTRY_COUNT = 3;

export function StyleTastings({ styleId }: { styleId: StyleId }) {
  const isLoaded = useJournalStore((state) => state.status === 'loaded');
  const entries = useJournalStore((state) => groupEntriesByStyle(state.entries).get(styleId)) ?? [];
  const resetJournalFilters = useJournalListStore((state) => state.resetFilters);
  if (!isLoaded) return null;

  function showAllEntries() {
    resetJournalFilters({ styleId });
    openTab('/journal');
  }

  return (
    <Section title={t('styles.detail.tastings')}>
      {entries.length === 0 && (
        <Text variant="quote" color="textMuted">
          {t('styles.detail.noTastings')}
        </Text>
      )}
      {entries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          testID="style-entry"
          onPress={() => openEntry(entry.id)}
        />
      ))}
      {entries.length > MAX_VISIBLE_ENTRY_COUNT && (
        <TextButton
          label={t('styles.detail.showAllTastings', { count: entries.length })}
          icon="chevron-forward"
          onPress={showAllEntries}
        />
      )}
    </Section>
  );
}
