import { Dialog } from '@/components/ui/Dialog';
import { GUIDE_LIMITS } from '@/data/guide/contract';
import { useGuideRequestStore } from '@/hooks/useStores';
import { t } from '@/i18n';

export function NotesDisclosureDialog() {
  const isOpen = useGuideRequestStore((state) => state.unconfirmedSubmission !== null);
  const answerDisclosure = useGuideRequestStore((state) => state.answerDisclosure);
  const dismissDisclosure = useGuideRequestStore((state) => state.dismissDisclosure);
  if (!isOpen) return null;

  return (
    <Dialog
      title={t('guide.disclosure.title')}
      message={t('guide.disclosure.message', GUIDE_LIMITS)}
      buttons={[
        {
          label: t('guide.disclosure.decline'),
          variant: 'secondary',
          onPress: () => answerDisclosure(false),
        },
        { label: t('guide.disclosure.accept'), onPress: () => answerDisclosure(true) },
      ]}
      onClose={dismissDisclosure}
    />
  );
}
