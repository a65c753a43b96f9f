import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LiveText } from '@/components/ui/LiveText';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/layout';
import { STYLE_IDS } from '@/content/styleIds';
import { getActiveGroups, type StyleFilters } from '@/data/styleFilters';
import { STYLE_SORTS, type StyleSort } from '@/data/styleSort';
import { useStyleListStore } from '@/hooks/useStores';
import { t } from '@/i18n';

type ResultSummaryProps = { filters: StyleFilters; sort: StyleSort; resultCount: number };

export function ResultSummary({ filters, sort, resultCount }: ResultSummaryProps) {
  const resetFilters = useStyleListStore((state) => state.resetFilters);
  const setSort = useStyleListStore((state) => state.setSort);
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const hasFilters = getActiveGroups(filters).length > 0;
  const sortName =
    sort === 'match' && !hasFilters ? t('styles.sort.byFamily') : t(`styles.sort.options.${sort}`);

  return (
    <View style={styles.row}>
      <LiveText variant="metaStrong" testID="style-count">
        {t('styles.resultCount', { count: resultCount, total: STYLE_IDS.length })}
      </LiveText>
      <TextButton
        label={sortName}
        aria-label={t('styles.sort.button', { name: sortName })}
        icon="chevron-down"
        color="textMuted"
        onPress={() => setIsSortSheetOpen(true)}
      />
      {hasFilters && resultCount > 0 && (
        <TextButton
          label={t('common.clearFilters')}
          onPress={resetFilters}
          style={styles.clearButton}
        />
      )}
      {isSortSheetOpen && (
        <OptionSheet
          title={t('styles.sort.title')}
          options={STYLE_SORTS.map((value) => ({
            value,
            label: t(`styles.sort.options.${value}`),
            hint: t(`styles.sort.hints.${value}`),
          }))}
          selectedValue={sort}
          onSelect={setSort}
          onClose={() => setIsSortSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  clearButton: { marginLeft: 'auto' },
});
