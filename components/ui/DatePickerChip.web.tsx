import { useState } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import { isLocalDate } from '@/data/dates';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

import type { DatePickerChipProps } from './DatePickerChip';

/** The community date picker renders nothing in a browser. */
export function DatePickerChip({ date, maximumDate, isSelected, onChange }: DatePickerChipProps) {
  const { colors, scheme } = useTheme();
  // A half-typed date stays in the input until it is complete or the input loses focus.
  const [incompleteValue, setIncompleteValue] = useState<string | null>(null);

  function changeValue(value: string) {
    setIncompleteValue(isLocalDate(value) ? null : value);
    if (isLocalDate(value)) onChange(value);
  }

  return (
    <input
      type="date"
      aria-label={t('common.pickDate')}
      value={incompleteValue ?? date}
      max={maximumDate}
      onChange={(event) => changeValue(event.target.value)}
      onBlur={() => setIncompleteValue(null)}
      style={{
        alignSelf: 'center',
        boxSizing: 'border-box',
        minHeight: 36,
        maxWidth: '100%',
        paddingInline: SPACING.sm,
        border: isSelected ? `2px solid ${colors.action}` : `1px solid ${colors.border}`,
        borderRadius: RADII.pill,
        font: '500 14px system-ui, sans-serif',
        color: colors.text,
        backgroundColor: colors.field,
        colorScheme: scheme,
      }}
    />
  );
}
