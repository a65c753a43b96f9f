import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { LiveText } from '@/components/ui/LiveText';
import { MenuChip, RemovableChip } from '@/components/ui/MenuChip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { FAMILIES, FAMILIES_BY_ID } from '@/content/families';
import { getStyle } from '@/data/catalog';
import { ENTRY_SORTS, hasActiveFilters } from '@/data/journal/search';
import { toggleValue } from '@/data/lists';
import { useJournalListStore } from '@/hooks/useStores';
import { t } from '@/i18n';

const MINIMUM_RATINGS = [0, 5, 4.5, 4, 3.5, 3, 2];

function describeMinimumRating(rating: number): string {
  if (rating === 0) return t('journal.filters.anyRating');
  return rating === 5
    ? t('journal.stars', { count: rating })
    : t('journal.filters.ratingAndUp', { rating });
}

export function JournalFilterChips({
  resultCount,
  totalCount,
}: {
  resultCount: number;
  totalCount: number;
}) {
  const { filters, sort, updateFilters, resetFilters, setSort } = useJournalListStore(
    (state) => state,
  );
  const [openSheet, setOpenSheet] = useState<'family' | 'rating' | 'sort' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ChipGroup>
        <MenuChip
          name={t('journal.filters.family')}
          value={filters.familyIds.map((familyId) => FAMILIES_BY_ID[familyId].name).join(', ')}
          onOpen={() => setOpenSheet('family')}
          onClear={() => updateFilters({ familyIds: [] })}
        />
        <MenuChip
          name={t('journal.filters.rating')}
          value={filters.minimumRating === 0 ? '' : describeMinimumRating(filters.minimumRating)}
          onOpen={() => setOpenSheet('rating')}
          onClear={() => updateFilters({ minimumRating: 0 })}
        />
        <Chip
          label={t(`journal.filters.sorts.${sort}`)}
          trailingIcon="chevron-down"
          onPress={() => setOpenSheet('sort')}
        />
        {filters.styleId && (
          <RemovableChip
            name={getStyle(filters.styleId).name}
            onRemove={() => updateFilters({ styleId: null })}
          />
        )}
      </ChipGroup>
      {hasActiveFilters(filters) && (
        <View style={styles.summary}>
          <LiveText variant="metaStrong" testID="journal-count">
            {t('journal.resultCount', { count: resultCount, total: totalCount })}
          </LiveText>
          {resultCount > 0 && (
            <TextButton label={t('common.clearFilters')} onPress={resetFilters} />
          )}
        </View>
      )}
      {openSheet === 'family' && (
        <Sheet
          title={t('journal.filters.family')}
          onClose={closeSheet}
          footer={
            <Button
              label={t('journal.filters.show', { count: resultCount })}
              onPress={closeSheet}
            />
          }
        >
          <ChipGroup>
            {FAMILIES.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                isSelected={filters.familyIds.includes(id)}
                onPress={() => updateFilters({ familyIds: toggleValue(filters.familyIds, id) })}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
      {openSheet === 'rating' && (
        <OptionSheet
          title={t('journal.filters.minimumRating')}
          options={MINIMUM_RATINGS.map((value) => ({ value, label: describeMinimumRating(value) }))}
          selectedValue={filters.minimumRating}
          onSelect={(minimumRating) => updateFilters({ minimumRating })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sort' && (
        <OptionSheet
          title={t('journal.filters.sortTitle')}
          options={ENTRY_SORTS.map((value) => ({
            value,
            label: t(`journal.filters.sorts.${value}`),
          }))}
          selectedValue={sort}
          onSelect={setSort}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
