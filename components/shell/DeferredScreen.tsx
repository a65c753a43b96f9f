import { useEffect, type ReactNode } from 'react';

import type { ScreenKind } from '@/components/ui/Banner';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useStores } from '@/hooks/useStores';
import { t } from '@/i18n';

import {
  loadDeferredComponents,
  useDeferredComponents,
  type DeferredComponents,
} from './useDeferredComponents';

type DeferredScreenProps = {
  /** The banner shown while the deferred components load. */
  title: string;
  kind: ScreenKind;
  render(components: DeferredComponents): ReactNode;
};

export function DeferredScreen({ title, kind, render }: DeferredScreenProps) {
  const { components, hasFailed } = useDeferredComponents();
  const { connectivity } = useStores().services;

  useEffect(() => {
    if (components) return;
    void loadDeferredComponents();
    return connectivity.subscribe(loadDeferredComponents);
  }, [components, connectivity]);

  if (components) return render(components);
  return (
    <Screen title={title} kind={kind}>
      {hasFailed ? (
        <EmptyState
          title={t('common.downloadFailed.title')}
          message={t('common.downloadFailed.message')}
          buttons={[{ label: t('common.retry'), onPress: loadDeferredComponents }]}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
