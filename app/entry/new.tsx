import { useLocalSearchParams } from 'expo-router';

import { EntryFormScreen } from '@/components/journal/form/EntryFormScreen';
import { findStyle } from '@/data/catalog';
import { getBeerFields } from '@/data/journal/formFields';
import { useJournalStore } from '@/hooks/useStores';

export default function NewEntryRoute() {
  const { styleId, sourceEntryId } = useLocalSearchParams<{
    styleId?: string;
    sourceEntryId?: string;
  }>();
  const isJournalLoading = useJournalStore((state) => state.status === 'loading');
  const sourceEntry = useJournalStore(
    (state) => sourceEntryId && state.entries.find(({ id }) => id === sourceEntryId),
  );
  if (sourceEntryId && isJournalLoading) return null;

  if (sourceEntry)
    return (
      <EntryFormScreen
        target={{ mode: 'new', source: 'log_again', prefill: getBeerFields(sourceEntry) }}
      />
    );
  if (findStyle(styleId))
    return <EntryFormScreen target={{ mode: 'new', source: 'style', prefill: { styleId } }} />;
  return <EntryFormScreen target={{ mode: 'new', source: 'journal', prefill: {} }} />;
}
