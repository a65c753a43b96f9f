import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { goBack } from '@/hooks/navigation';
import { useStyleListStore } from '@/hooks/useStores';
import { useStyleResults } from '@/hooks/useStyleResults';
import { t } from '@/i18n';

import { FilterFooter } from './FilterFooter';
import { LIST_FILTERS, PersonalOptions } from './FilterOptions';
import { RangeFilter } from './RangeFilter';

export function FiltersScreen() {
  const { filters, context, matches } = useStyleResults();
  const resetFilters = useStyleListStore((state) => state.resetFilters);

  return (
    <Screen
      title={t('styles.filters.title')}
      kind="modal"
      footer={<FilterFooter resultCount={matches.length} onClear={resetFilters} onShow={goBack} />}
    >
      <ScrollContent>
        {LIST_FILTERS.map(({ group, Options }) => (
          <Section
            key={group}
            title={t(`styles.filters.groups.${group}`)}
            hint={t('styles.filters.anyOf')}
          >
            <Options filters={filters} context={context} />
          </Section>
        ))}
        <Section title={t('styles.filters.yours')}>
          <PersonalOptions filters={filters} context={context} />
        </Section>
        {(['abv', 'ibu', 'srm'] as const).map((metric) => (
          <RangeFilter key={metric} metric={metric} filters={filters} context={context} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
