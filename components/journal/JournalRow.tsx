import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDeferredComponents } from '@/components/shell/useDeferredComponents';
import { SPACING } from '@/constants/layout';
import type { TastingEntry } from '@/data/journal/types';
import { openEntry } from '@/hooks/navigation';
import { t } from '@/i18n';

import { EntryCard } from './EntryCard';

type JournalRowProps = { entry: TastingEntry; onRequestDelete(entry: TastingEntry): void };

export const JournalRow = memo(function JournalRow({ entry, onRequestDelete }: JournalRowProps) {
  const deferred = useDeferredComponents((state) => state.components);
  const requestDelete = () => onRequestDelete(entry);

  const renderCard = (isSwiping: boolean) => (
    <EntryCard
      entry={entry}
      testID="entry-row"
      accessibilityActions={[{ name: 'delete', label: t('journal.delete.action') }]}
      onAccessibilityAction={requestDelete}
      onPress={() => {
        // A mouse drag ends with a click, which must not open the entry.
        if (!isSwiping) openEntry(entry.id);
      }}
    />
  );

  return (
    <View style={styles.row}>
      {deferred ? (
        <deferred.SwipeToDelete onDelete={requestDelete} renderRow={renderCard} />
      ) : (
        renderCard(false)
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingBottom: SPACING.sm } });
