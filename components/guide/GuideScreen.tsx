import { useEffect } from 'react';

import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { openTab } from '@/hooks/navigation';
import { useGuideThreadStore, useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

import { GuideComposer } from './GuideComposer';
import { GuideThread } from './GuideThread';
import { GuideWelcome } from './GuideWelcome';
import { NotesDisclosureDialog } from './NotesDisclosureDialog';

function UnavailableGuideScreen() {
  return (
    <Screen title={t('common.tabs.guide')} kind="tab">
      <ScrollContent>
        <EmptyState
          title={t('guide.unavailable.title')}
          message={t('guide.unavailable.message')}
          buttons={[{ label: t('common.notFound.action'), onPress: () => openTab('/') }]}
        />
      </ScrollContent>
    </Screen>
  );
}

function GuideBody() {
  const status = useGuideThreadStore((state) => state.status);
  const errorCode = useGuideThreadStore((state) => state.errorCode);
  const loadThread = useGuideThreadStore((state) => state.load);
  const hasMessages = useGuideThreadStore((state) => state.messages.length > 0);

  if (status === 'loading') return <LoadingState />;
  if (status === 'loaded') return hasMessages ? <GuideThread /> : <GuideWelcome />;
  return (
    <ScrollContent>
      <EmptyState
        title={t('guide.loadFailed')}
        message={t(`common.storageErrors.${errorCode ?? 'read_failed'}`)}
        buttons={[{ label: t('common.retry'), onPress: loadThread }]}
      />
    </ScrollContent>
  );
}

function ConnectedGuideScreen() {
  const { guideThread, guideQuota, guideRequest } = useStores();
  const isLoaded = useGuideThreadStore((state) => state.status === 'loaded');

  useEffect(() => {
    // The composer appears with the thread, and its counter must be correct by then.
    void guideQuota.getState().load().then(guideThread.getState().load);
    return guideRequest.getState().watchConnectivity();
  }, [guideThread, guideQuota, guideRequest]);

  return (
    <Screen title={t('common.tabs.guide')} kind="tab" footer={isLoaded && <GuideComposer />}>
      <GuideBody />
      <NotesDisclosureDialog />
    </Screen>
  );
}

export function GuideScreen() {
  const { services } = useStores();
  return services.guideClient ? <ConnectedGuideScreen /> : <UnavailableGuideScreen />;
}
