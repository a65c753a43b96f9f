import { ButtonRow } from '@/components/ui/ButtonRow';
import { t } from '@/i18n';

type FilterFooterProps = { resultCount: number; onClear(): void; onShow(): void };

export function FilterFooter({ resultCount, onClear, onShow }: FilterFooterProps) {
  return (
    <ButtonRow
      buttons={[
        { label: t('styles.filters.clear'), variant: 'secondary', onPress: onClear },
        {
          label: t('styles.filters.show', { count: resultCount }),
          'aria-live': 'polite',
          testID: 'show-styles',
          onPress: onShow,
        },
      ]}
    />
  );
}
