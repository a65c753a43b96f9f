import { useEffect, useState } from 'react';

import { previewImport } from '@/services/import/previewImport';
import type { ImportOptions, ImportPreview, ImportTable } from '@/services/import/types';

import { useJournalStore, useStores, useToday } from './useStores';

/** Recomputes the preview when an option changes. The previous one stays until the next is ready. */
export function useImportPreview(table: ImportTable) {
  const { clock } = useStores().services;
  const today = useToday();
  const existingEntries = useJournalStore((state) => state.entries);
  const [options, setOptions] = useState<ImportOptions>({});
  const [computed, setComputed] = useState<{ options: ImportOptions; preview: ImportPreview }>();

  useEffect(() => {
    let isCurrent = true;
    void previewImport(table, options, { existingEntries, today, now: clock.now() }).then(
      (preview) => isCurrent && setComputed({ options, preview }),
    );
    return () => {
      isCurrent = false;
    };
  }, [table, options, existingEntries, today, clock]);

  return {
    preview: computed?.preview,
    isStale: computed?.options !== options,
    options,
    updateOptions: (patch: ImportOptions) =>
      setOptions((current) => ({
        ...current,
        ...patch,
        columns: { ...current.columns, ...patch.columns },
      })),
  };
}
