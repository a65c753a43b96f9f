import { SearchField } from '@/components/ui/SearchField';
import { searchStyles } from '@/data/search/searchStyles';
import { t } from '@/i18n';

/** The first search builds the index, so one runs while the keyboard is still opening. */
function warmSearchIndex() {
  setTimeout(() => searchStyles('ipa'));
}

type StyleSearchFieldProps = { query: string; onChangeQuery(query: string): void; testID: string };

export function StyleSearchField(props: StyleSearchFieldProps) {
  return (
    <SearchField
      label={t('styles.searchLabel')}
      placeholder={t('styles.searchPlaceholder')}
      onFocus={warmSearchIndex}
      {...props}
    />
  );
}
