import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EntryFormScreen } from '@/components/journal/form/EntryFormScreen';
import { JournalLoadState } from '@/components/journal/JournalLoadState';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Screen } from '@/components/ui/Screen';
import { useJournalStore, useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

function LoadedEntryRoute({ entryId }: { entryId: string }) {
  const { journal } = useStores();
  // Read once, so that deleting the entry does not show "not found" while the screen closes.
  const [entry] = useState(() => journal.getState().entries.find(({ id }) => id === entryId));
  return entry ? <EntryFormScreen target={{ mode: 'edit', entry }} /> : <NotFoundScreen />;
}

export default function EntryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isLoaded = useJournalStore((state) => state.status === 'loaded');
  if (isLoaded) return <LoadedEntryRoute key={id} entryId={id} />;
  return (
    <Screen title={t('journal.form.editTitle')} kind="modal">
      <JournalLoadState />
    </Screen>
  );
}
