import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { TransferMode } from '@/hooks/useChosenFile';
import { t } from '@/i18n';

import { FileName } from './FileName';

const COUNT_COLORS = {
  new: 'action',
  updated: 'action',
  existing: 'text',
  skipped: 'danger',
} as const;

function CountTile({ kind, value }: { kind: keyof typeof COUNT_COLORS; value: number }) {
  return (
    <Card accessible color="field" testID={`import-count-${kind}`} style={styles.tile}>
      <Text variant="heading" color={value === 0 ? 'textMuted' : COUNT_COLORS[kind]}>
        {t('transfer.preview.count', { value })}
      </Text>
      <Text variant="meta" color="textMuted">
        {t(`transfer.preview.counts.${kind}`)}
      </Text>
    </Card>
  );
}

type PreviewSummaryProps = {
  mode: TransferMode;
  fileName: string;
  newCount: number;
  updatedCount?: number;
  existingCount: number;
  skippedCount: number;
};

export function PreviewSummary({
  mode,
  fileName,
  newCount,
  updatedCount = 0,
  existingCount,
  skippedCount,
}: PreviewSummaryProps) {
  const changedCount = newCount + updatedCount;
  return (
    <Card>
      <FileName name={fileName} />
      <View>
        <LiveText variant="heading">
          {changedCount === 0
            ? t('transfer.preview.nothingNew')
            : t(`transfer.${mode}.ready`, { count: changedCount })}
        </LiveText>
        <Text variant="meta" color="textMuted">
          {t(`transfer.${mode}.total`, { count: changedCount + existingCount + skippedCount })}
        </Text>
      </View>
      <View style={styles.tiles}>
        <CountTile kind="new" value={newCount} />
        {updatedCount > 0 && <CountTile kind="updated" value={updatedCount} />}
        <CountTile kind="existing" value={existingCount} />
        <CountTile kind="skipped" value={skippedCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: 68,
    alignItems: 'center',
    gap: 0,
    padding: SPACING.sm,
    borderRadius: RADII.field,
  },
});
