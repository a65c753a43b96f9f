import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { openTab } from '@/hooks/navigation';
import { useChooseFile, type TransferMode } from '@/hooks/useChosenFile';
import { t } from '@/i18n';

/** Ends an import or restore in the journal. `alternative` is shown as a secondary button. */
export function DoneButtons({ alternative }: { alternative?: ButtonProps }) {
  const doneButton: ButtonProps = {
    label: t('transfer.openJournal'),
    testID: 'import-done',
    onPress: () => openTab('/journal'),
  };
  return (
    <ButtonRow
      buttons={alternative ? [{ ...alternative, variant: 'secondary' }, doneButton] : [doneButton]}
    />
  );
}

export function NothingNewButtons({ mode }: { mode: TransferMode }) {
  const chooseFile = useChooseFile();
  return (
    <DoneButtons
      alternative={{ label: t('transfer.chooseAnotherFile'), onPress: () => chooseFile(mode) }}
    />
  );
}
