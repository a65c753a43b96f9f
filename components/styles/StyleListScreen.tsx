import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useStyleListStore } from '@/hooks/useStores';
import { useStyleResults } from '@/hooks/useStyleResults';
import { useTrackStyleFilters } from '@/hooks/useTrackStyleFilters';
import { t } from '@/i18n';

import { CompareTray } from './CompareTray';
import { FilterChips } from './filters/FilterChips';
import { NoStylesMatch } from './NoStylesMatch';
import { ResultSummary } from './ResultSummary';
import { StyleResultCard } from './StyleResultCard';
import { StyleSearchField } from './StyleSearchField';

export function StyleListScreen() {
  const { filters, sort, context, matches } = useStyleResults();
  const setQuery = useStyleListStore((state) => state.setQuery);
  useTrackStyleFilters(filters, matches.length);

  return (
    <Screen
      title={t('common.tabs.index')}
      kind="tab"
      action={
        <IconButton
          icon="options-outline"
          label={t('styles.filters.title')}
          color="onBanner"
          testID="open-filters"
          onPress={() => router.navigate('/filters')}
        />
      }
      floating={<CompareTray />}
    >
      <StyleSearchField query={filters.query} onChangeQuery={setQuery} testID="style-search" />
      <VirtualList
        testID="style-list"
        data={matches}
        keyExtractor={(match) => match.style.id}
        renderItem={({ item }) => (
          <StyleResultCard match={item} selectedFlavorTags={filters.flavorTags} />
        )}
        scrollResetKey={JSON.stringify([filters, sort])}
        ListHeaderComponent={
          <>
            <FilterChips filters={filters} context={context} resultCount={matches.length} />
            <ResultSummary filters={filters} sort={sort} resultCount={matches.length} />
          </>
        }
        ListEmptyComponent={<NoStylesMatch filters={filters} context={context} />}
      />
    </Screen>
  );
}
