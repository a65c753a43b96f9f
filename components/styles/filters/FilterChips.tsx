import { useState } from 'react';

import { ChipGroup } from '@/components/ui/Chip';
import { MenuChip, RemovableChip } from '@/components/ui/MenuChip';
import { Sheet } from '@/components/ui/Sheet';
import { isGroupActive, type FilterGroup } from '@/data/styleFilters';
import { METRICS } from '@/data/styleMetrics';
import { useStyleListStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { describeFilterGroup } from './describeFilterGroup';
import { FilterFooter } from './FilterFooter';
import { LIST_FILTERS, type FilterOptionsProps } from './FilterOptions';

/** Groups that have a chip only while they are active. */
const SECONDARY_GROUPS: FilterGroup[] = [...METRICS, 'bookmarkedOnly', 'untastedOnly'];

export function FilterChips({
  filters,
  context,
  resultCount,
}: FilterOptionsProps & { resultCount: number }) {
  const clearFilterGroup = useStyleListStore((state) => state.clearFilterGroup);
  const [openFilter, setOpenFilter] = useState<(typeof LIST_FILTERS)[number] | null>(null);
  const closeSheet = () => setOpenFilter(null);

  return (
    <ChipGroup>
      {LIST_FILTERS.map((filter) => (
        <MenuChip
          key={filter.group}
          name={t(`styles.filters.groups.${filter.group}`)}
          value={describeFilterGroup(filters, filter.group)}
          onOpen={() => setOpenFilter(filter)}
          onClear={() => clearFilterGroup(filter.group)}
        />
      ))}
      {SECONDARY_GROUPS.filter((group) => isGroupActive(filters, group)).map((group) => (
        <RemovableChip
          key={group}
          name={describeFilterGroup(filters, group)}
          onRemove={() => clearFilterGroup(group)}
        />
      ))}
      {openFilter && (
        <Sheet
          title={t(`styles.filters.groups.${openFilter.group}`)}
          onClose={closeSheet}
          footer={
            <FilterFooter
              resultCount={resultCount}
              onClear={() => clearFilterGroup(openFilter.group)}
              onShow={closeSheet}
            />
          }
        >
          <openFilter.Options filters={filters} context={context} />
        </Sheet>
      )}
    </ChipGroup>
  );
}
