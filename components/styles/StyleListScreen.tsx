import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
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
      <SearchField
        label={t('styles.searchLabel')}
        placeholder={t('styles.searchPlaceholder')}
        query={filters.query}
        onChangeQuery={setQuery}
        testID="style-search"
      />
      <VirtualList
        testID="style-list"
        items={matches}
        getKey={(match) => match.style.id}
        renderItem={(match) => (
          <StyleResultCard match={match} selectedFlavorTags={filters.flavorTags} />
        )}
        scrollResetKey={JSON.stringify([filters, sort])}
        header={
          <>
            <FilterChips filters={filters} context={context} resultCount={matches.length} />
            <ResultSummary filters={filters} sort={sort} resultCount={matches.length} />
          </>
        }
        emptyState={<NoStylesMatch filters={filters} context={context} />}
      />
    </Screen>
  );
}
