import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DatePickerChip } from '@/components/ui/DatePickerChip';
import { Field } from '@/components/ui/Field';
import { addLocalDays } from '@/data/dates';
import type { EntryForm } from '@/hooks/useEntryForm';
import { useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/format';

import { describeFieldError } from './describeFieldError';

export function DateField({ form: { fields, errors, updateFields } }: { form: EntryForm }) {
  const today = useToday();
  const shortcutDates = [today, addLocalDays(today, -1)];

  return (
    <Field label={t('journal.form.date')} error={describeFieldError(errors, 'date')}>
      <ChipGroup>
        {shortcutDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatRelativeDate(date, today)}
            isSelected={fields.date === date}
            onPress={() => updateFields({ date })}
          />
        ))}
        <DatePickerChip
          date={fields.date}
          maximumDate={today}
          isSelected={!shortcutDates.includes(fields.date)}
          onChange={(date) => updateFields({ date })}
        />
      </ChipGroup>
    </Field>
  );
}
