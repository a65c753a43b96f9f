import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { findBestRelaxation, type FilterContext, type StyleFilters } from '@/data/styleFilters';
import { useStyleListStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { describeFilterGroup } from './filters/describeFilterGroup';

export function NoStylesMatch({
  filters,
  context,
}: {
  filters: StyleFilters;
  context: FilterContext;
}) {
  const resetFilters = useStyleListStore((state) => state.resetFilters);
  const clearFilterGroup = useStyleListStore((state) => state.clearFilterGroup);
  const relaxation = findBestRelaxation(filters, context);
  const title = t('styles.noMatch.title');
  const clearButton: ButtonProps = { label: t('common.clearFilters'), onPress: resetFilters };
  if (!relaxation)
    return (
      <EmptyState title={title} message={t('styles.noMatch.message')} buttons={[clearButton]} />
    );

  const name = describeFilterGroup(filters, relaxation.group);
  return (
    <EmptyState
      title={title}
      message={t('styles.noMatch.relaxation', { name, count: relaxation.resultCount })}
      buttons={[
        {
          label: t('styles.noMatch.drop', { name }),
          onPress: () => clearFilterGroup(relaxation.group),
        },
        { ...clearButton, variant: 'secondary' },
      ]}
    />
  );
}
