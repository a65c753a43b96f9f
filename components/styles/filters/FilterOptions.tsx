import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { FAMILIES } from '@/content/families';
import { FLAVOR_GROUPS, FLAVOR_NAMES } from '@/content/flavors';
import { ORIGINS } from '@/content/origins';
import { toggleValue } from '@/data/lists';
import {
  clearGroup,
  filterStyles,
  type FilterContext,
  type StyleFilters,
} from '@/data/styleFilters';
import { useStyleListStore } from '@/hooks/useStores';
import { t } from '@/i18n';

export type FilterOptionsProps = { filters: StyleFilters; context: FilterContext };

type OptionChipProps = {
  label: string;
  /** The number of results if this were the only value selected in its group. */
  count: number;
  isSelected: boolean;
  /** Applied to the filters when the chip is pressed. */
  patch: Partial<StyleFilters>;
};

export function OptionChip({ patch, ...chipProps }: OptionChipProps) {
  const updateFilters = useStyleListStore((state) => state.updateFilters);
  return (
    <Chip
      role="checkbox"
      aria-label={t('styles.filters.option', { name: chipProps.label, count: chipProps.count })}
      onPress={() => updateFilters(patch)}
      {...chipProps}
    />
  );
}

function FlavorOptions({ filters, context }: FilterOptionsProps) {
  const matches = filterStyles(clearGroup(filters, 'flavorTags'), context);
  return FLAVOR_GROUPS.map(({ name, tags }) => (
    <View key={name}>
      <Text variant="label" color="textMuted">
        {name}
      </Text>
      <ChipGroup>
        {tags.map((tag) => (
          <OptionChip
            key={tag}
            label={FLAVOR_NAMES[tag]}
            count={matches.filter(({ style }) => style.flavorTags.includes(tag)).length}
            isSelected={filters.flavorTags.includes(tag)}
            patch={{ flavorTags: toggleValue(filters.flavorTags, tag) }}
          />
        ))}
      </ChipGroup>
    </View>
  ));
}

function OriginOptions({ filters, context }: FilterOptionsProps) {
  const matches = filterStyles(clearGroup(filters, 'origins'), context);
  return (
    <ChipGroup>
      {ORIGINS.map((origin) => (
        <OptionChip
          key={origin}
          label={origin}
          count={matches.filter(({ style }) => style.originCountry === origin).length}
          isSelected={filters.origins.includes(origin)}
          patch={{ origins: toggleValue(filters.origins, origin) }}
        />
      ))}
    </ChipGroup>
  );
}

function FamilyOptions({ filters, context }: FilterOptionsProps) {
  const matches = filterStyles(clearGroup(filters, 'familyIds'), context);
  return (
    <ChipGroup>
      {FAMILIES.map(({ id, name }) => (
        <OptionChip
          key={id}
          label={name}
          count={matches.filter(({ style }) => style.familyId === id).length}
          isSelected={filters.familyIds.includes(id)}
          patch={{ familyIds: toggleValue(filters.familyIds, id) }}
        />
      ))}
    </ChipGroup>
  );
}

export function PersonalOptions({ filters, context }: FilterOptionsProps) {
  return (
    <ChipGroup>
      {(['bookmarkedOnly', 'untastedOnly'] as const).map((group) => (
        <OptionChip
          key={group}
          label={t(`styles.filters.groups.${group}`)}
          count={filterStyles({ ...filters, [group]: true }, context).length}
          isSelected={filters[group]}
          patch={{ [group]: !filters[group] }}
        />
      ))}
    </ChipGroup>
  );
}

/** The multi-select groups, in display order. */
export const LIST_FILTERS = [
  { group: 'flavorTags', Options: FlavorOptions },
  { group: 'origins', Options: OriginOptions },
  { group: 'familyIds', Options: FamilyOptions },
] as const;
