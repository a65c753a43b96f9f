import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { ENTRY_TEXT_LIMITS } from '@/data/journal/types';
import { countCodePoints } from '@/data/text';
import type { EntryForm } from '@/hooks/useEntryForm';
import { t } from '@/i18n';

import { describeFieldError } from './describeFieldError';

/** The counter appears once the note is this close to its limit. */
const COUNTER_THRESHOLD = ENTRY_TEXT_LIMITS.note - 200;

export function NoteField({
  form: { fields, errors, updateFields },
  onFocusChange,
}: {
  form: EntryForm;
  onFocusChange(isFocused: boolean): void;
}) {
  const characterCount = countCodePoints(fields.note);
  return (
    <>
      <TextField
        label={t('journal.form.note')}
        placeholder={t('journal.form.notePlaceholder')}
        error={describeFieldError(errors, 'note')}
        value={fields.note}
        onChangeText={(note) => updateFields({ note })}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        multiline
        testID="entry-note"
        style={styles.input}
      />
      {characterCount >= COUNTER_THRESHOLD && (
        <Text
          variant="meta"
          color={characterCount > ENTRY_TEXT_LIMITS.note ? 'danger' : 'textMuted'}
        >
          {t('journal.form.characterCount', {
            count: characterCount,
            limit: ENTRY_TEXT_LIMITS.note,
          })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height scrolls long notes inside the field, which keeps the caret above the keyboard.
  input: { height: 112, verticalAlign: 'top' },
});
