import { ENTRY_TEXT_LIMITS, type EntryFields } from '@/data/journal/types';
import type { EntryErrors } from '@/data/journal/validation';
import { t } from '@/i18n';

export function describeFieldError(
  errors: EntryErrors,
  fieldName: Exclude<keyof EntryFields, 'styleId'>,
): string | undefined {
  const errorCode = errors[fieldName];
  if (errorCode === undefined) return undefined;
  if (fieldName === 'rating') return t('journal.form.errors.ratingRequired');
  if (fieldName === 'date')
    return t(
      errorCode === 'future_date'
        ? 'journal.form.errors.futureDate'
        : 'journal.form.errors.dateRequired',
    );
  if (errorCode === 'required') return t('journal.form.errors.beerNameRequired');
  return t('journal.form.errors.tooLong', { limit: ENTRY_TEXT_LIMITS[fieldName] });
}
