import { useEffect, useState } from 'react';

import { StylePickerSheet } from '@/components/styles/StylePickerSheet';
import { ThumbnailRow } from '@/components/styles/ThumbnailRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { getStyle } from '@/data/catalog';
import { listAddableStyleIds } from '@/data/compare/columns';
import { useCompareStore, useStores } from '@/hooks/useStores';
import { useToggleCompare } from '@/hooks/useToggleCompare';
import { t } from '@/i18n';

import { CompareTable } from './CompareTable';

export function CompareScreen() {
  const { track } = useStores();
  const toggleCompare = useToggleCompare();
  const styleIds = useCompareStore((state) => state.styleIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const beerStyles = styleIds.map(getStyle);
  const openPicker = () => setIsPickerOpen(true);

  useEffect(() => {
    if (styleIds.length > 1) track('compare_viewed', { styleIds });
  }, [track, styleIds]);

  return (
    <Screen
      title={t('compare.title')}
      kind="pushed"
      action={
        styleIds.length === 2 && (
          <IconButton
            icon="add"
            size={28}
            label={t('compare.addThird')}
            color="onBanner"
            onPress={openPicker}
          />
        )
      }
    >
      {styleIds.length > 0 ? (
        <CompareTable beerStyles={beerStyles} onAdd={openPicker} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration={<ThumbnailRow />}
            title={t('compare.empty.title')}
            message={t('compare.empty.message')}
            buttons={[{ label: t('compare.addAnother'), icon: 'add', onPress: openPicker }]}
          />
        </ScrollContent>
      )}
      {isPickerOpen && (
        <StylePickerSheet
          styleIds={listAddableStyleIds(beerStyles)}
          onSelect={toggleCompare}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
