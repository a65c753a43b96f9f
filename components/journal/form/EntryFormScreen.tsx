import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, type ScrollView, type TextInput } from 'react-native';

import type { ButtonProps } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StarInput } from '@/components/ui/StarInput';
import type { EntryErrors } from '@/data/journal/validation';
import { goBack } from '@/hooks/navigation';
import { useEntryForm, type EntryFormTarget } from '@/hooks/useEntryForm';
import { useIsKeyboardVisible } from '@/hooks/useKeyboard';
import { useSnackbarStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { BeerCard } from './BeerCard';
import { DateField } from './DateField';
import { NoteField } from './NoteField';
import { RatingCard } from './RatingCard';
import { SavedEntryActions } from './SavedEntryActions';

/** In a shorter window, a row of stars above the keyboard would leave no room for the field. */
const MIN_HEIGHT_FOR_KEYBOARD_STARS = 640;

export function EntryFormScreen({ target }: { target: EntryFormTarget }) {
  const form = useEntryForm(target);
  const showMessage = useSnackbarStore((state) => state.showMessage);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const hasKeyboardStars =
    isKeyboardVisible && !isNoteFocused && height / fontScale >= MIN_HEIGHT_FOR_KEYBOARD_STARS;
  const scrollRef = useRef<ScrollView>(null);
  const nameInputRef = useRef<TextInput>(null);

  function focusName() {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    nameInputRef.current?.focus();
  }

  function revealFirstError(errors: EntryErrors) {
    if (errors.beerName || errors.brewery) focusName();
    else if (errors.rating) Keyboard.dismiss();
    else scrollRef.current?.scrollToEnd();
  }

  async function saveEntry(onSaved: () => void) {
    const isSaved = await form.saveEntry(revealFirstError);
    if (!isSaved) return;
    showMessage({ text: t('journal.form.saved') });
    onSaved();
  }

  function startNextEntry() {
    form.startNextEntry();
    focusName();
  }

  const saveButton: ButtonProps = {
    label: t('journal.form.save'),
    testID: 'entry-save',
    ignoresRepeatTap: true,
    onPress: () => saveEntry(goBack),
  };
  const addAnotherButton: ButtonProps = {
    label: t('journal.form.saveAndAddAnother'),
    variant: 'secondary',
    testID: 'entry-add-another',
    ignoresRepeatTap: true,
    onPress: () => saveEntry(startNextEntry),
  };

  const footer = (
    <>
      {form.storageError !== null && <Notice isError message={form.storageError} />}
      {/* The keyboard covers the rating card, so the stars are repeated directly above it. */}
      {hasKeyboardStars && (
        <StarInput
          rating={form.fields.rating}
          onChange={(rating) => form.updateFields({ rating })}
          testID="keyboard-rating"
        />
      )}
      <ButtonRow buttons={form.original ? [saveButton] : [addAnotherButton, saveButton]} />
    </>
  );

  return (
    <Screen
      title={t(form.original ? 'journal.form.editTitle' : 'journal.logTasting')}
      kind="modal"
      footer={footer}
    >
      <ScrollContent
        ref={scrollRef}
        onLayout={() => {
          // The keyboard has just resized the scroll view, and the note is at its end.
          if (isNoteFocused) scrollRef.current?.scrollToEnd();
        }}
      >
        {form.isDraftRestored && (
          <Notice
            icon="create-outline"
            message={t('journal.form.draftRestored')}
            action={{ label: t('journal.form.discardDraft'), onPress: form.discardDraft }}
          />
        )}
        <BeerCard form={form} nameInputRef={nameInputRef} />
        <RatingCard form={form} />
        <Card>
          <DateField form={form} />
          <NoteField form={form} onFocusChange={setIsNoteFocused} />
        </Card>
        {form.original && <SavedEntryActions entry={form.original} onDeleted={form.discardDraft} />}
      </ScrollContent>
    </Screen>
  );
}
