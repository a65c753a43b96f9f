import { router } from 'expo-router';
import { useState } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import type { TastingEntry } from '@/data/journal/types';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';

import { DeleteEntryDialog } from '../DeleteEntryDialog';

export function SavedEntryActions({
  entry,
  onDeleted,
}: {
  entry: TastingEntry;
  onDeleted(): void;
}) {
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false);
  return (
    <>
      <ButtonRow
        buttons={[
          {
            label: t('journal.form.logAgain'),
            icon: 'repeat',
            variant: 'secondary',
            onPress: () =>
              router.replace({ pathname: '/entry/new', params: { sourceEntryId: entry.id } }),
          },
          {
            label: t('journal.form.delete'),
            icon: 'trash-outline',
            variant: 'secondaryDanger',
            testID: 'entry-delete',
            onPress: () => setIsDeleteDialogOpen(true),
          },
        ]}
      />
      {isDeleteDialogOpen && (
        <DeleteEntryDialog
          entry={entry}
          onClose={() => setIsDeleteDialogOpen(false)}
          onDeleted={() => {
            onDeleted();
            goBack();
          }}
        />
      )}
    </>
  );
}
