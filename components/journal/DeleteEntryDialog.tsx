import { Dialog } from '@/components/ui/Dialog';
import type { TastingEntry } from '@/data/journal/types';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

type DeleteEntryDialogProps = { entry: TastingEntry; onClose(): void; onDeleted?(): void };

export function DeleteEntryDialog({ entry, onClose, onDeleted }: DeleteEntryDialogProps) {
  const { deleteWithUndo } = useStores();

  async function deleteEntry() {
    onClose();
    if (await deleteWithUndo(entry.id)) onDeleted?.();
  }

  return (
    <Dialog
      title={t('journal.delete.title')}
      message={t('journal.delete.message', { name: entry.beerName })}
      onClose={onClose}
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: onClose },
        {
          label: t('journal.delete.action'),
          variant: 'danger',
          testID: 'delete-confirm',
          onPress: deleteEntry,
        },
      ]}
    />
  );
}
