import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { parseLocalDate, toLocalDate, type LocalDate } from '@/data/dates';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { Button } from './Button';
import { Chip } from './Chip';
import { Sheet } from './Sheet';

export type DatePickerChipProps = {
  date: LocalDate;
  maximumDate: LocalDate;
  /** A selected chip shows `date`; otherwise it shows a prompt. */
  isSelected: boolean;
  onChange(date: LocalDate): void;
};

/** Opens the system's date picker: a dialog on Android, a calendar in a sheet on iOS. */
export function DatePickerChip({ date, maximumDate, isSelected, onChange }: DatePickerChipProps) {
  const { colors, scheme } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const pickerProps = {
    mode: 'date',
    value: parseLocalDate(date),
    maximumDate: parseLocalDate(maximumDate),
    onValueChange: (_event: unknown, pickedDate: Date) => onChange(toLocalDate(pickedDate)),
  } as const;

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  return (
    <>
      <Chip
        label={isSelected ? formatDate(date, 'dayYear') : t('common.pickDate')}
        isSelected={isSelected}
        trailingIcon="calendar-outline"
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet
          title={t('common.pickDate')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <DateTimePicker
            {...pickerProps}
            display="inline"
            themeVariant={scheme}
            accentColor={colors.action}
            testID="date-picker"
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
