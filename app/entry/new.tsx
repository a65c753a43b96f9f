import { useLocalSearchParams } from 'expo-router';

import { EntryFormScreen } from '@/components/journal/form/EntryFormScreen';
import { findStyle } from '@/data/catalog';
import { getBeerFields } from '@/data/journal/formFields';
import { useStores } from '@/hooks/useStores';

export default function NewEntryRoute() {
  const { styleId, sourceEntryId } = useLocalSearchParams<{
    styleId?: string;
    sourceEntryId?: string;
  }>();
  const { journal } = useStores();
  const sourceEntry =
    sourceEntryId && journal.getState().entries.find(({ id }) => id === sourceEntryId);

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
