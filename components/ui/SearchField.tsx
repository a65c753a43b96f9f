import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { t } from '@/i18n';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const DEBOUNCE_DELAY_MS = 100;
const MAX_QUERY_LENGTH = 200;

type SearchFieldProps = {
  label: string;
  placeholder: string;
  query: string;
  /** Called at the first and last key of a burst of typing. Must keep its identity between renders. */
  onChangeQuery(query: string): void;
  onFocus?(): void;
  testID: string;
};

export function SearchField({
  label,
  placeholder,
  query,
  onChangeQuery,
  onFocus,
  testID,
}: SearchFieldProps) {
  // Holds text that has been typed but not yet passed to `onChangeQuery`.
  const [pendingText, setPendingText] = useState<string | null>(null);
  const text = pendingText ?? query;

  const submitText = useMemo(
    () =>
      debounce(
        (nextText: string) => {
          onChangeQuery(nextText);
          setPendingText(null);
        },
        DEBOUNCE_DELAY_MS,
        { leading: true },
      ),
    [onChangeQuery],
  );
  useEffect(() => submitText.cancel, [submitText]);

  function changeText(nextText: string) {
    setPendingText(nextText);
    submitText(nextText);
  }

  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        onFocus={onFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        testID={testID}
        style={[styles.input, text !== '' && styles.inputWithText]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={19} color="textMuted" />
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          size={19}
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  input: { paddingLeft: 40 },
  inputWithText: { paddingRight: MIN_TOUCH_SIZE },
  icon: { position: 'absolute', left: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
