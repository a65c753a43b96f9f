import { useMemo, useRef, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import { getBeerFields } from '@/data/journal/formFields';
import { findPreviousTasting, suggestBeers, suggestBreweries } from '@/data/journal/suggestions';
import type { EntryForm } from '@/hooks/useEntryForm';
import { useJournalStore, useToday } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatRelativeMonth } from '@/i18n/format';

import { describeFieldError } from './describeFieldError';
import { StyleField } from './StyleField';

/** Offers matching past beers or, once the form names one, says how it was rated. */
function PastBeerSuggestions({ form }: { form: EntryForm }) {
  const today = useToday();
  const entries = useJournalStore((state) => state.entries);
  const { beerName, brewery } = form.fields;
  const previousTasting = useMemo(
    () => findPreviousTasting(entries, { beerName, brewery }),
    [entries, beerName, brewery],
  );
  const suggestions = useMemo(() => suggestBeers(entries, beerName), [entries, beerName]);

  if (previousTasting) {
    const { rating, date } = previousTasting;
    const month = formatRelativeMonth(date, today);
    return (
      <Notice
        icon="time-outline"
        message={
          rating === null
            ? t('journal.form.previousTasting', { month })
            : t('journal.form.previousRating', { rating, month })
        }
      />
    );
  }
  return (
    <ChipScroller>
      {suggestions.map((entry) => (
        <Chip
          key={entry.id}
          testID="beer-suggestion"
          pillStyle={styles.suggestion}
          label={[entry.beerName, entry.brewery].filter(Boolean).join(' · ')}
          onPress={() => form.updateFields(getBeerFields(entry))}
        />
      ))}
    </ChipScroller>
  );
}

function BrewerySuggestions({ form }: { form: EntryForm }) {
  const entries = useJournalStore((state) => state.entries);
  const { brewery } = form.fields;
  const suggestions = useMemo(() => suggestBreweries(entries, brewery), [entries, brewery]);
  return (
    <ChipScroller>
      {suggestions
        .filter((suggestion) => suggestion !== brewery)
        .map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            pillStyle={styles.suggestion}
            onPress={() => form.updateFields({ brewery: suggestion })}
          />
        ))}
    </ChipScroller>
  );
}

export function BeerCard({
  form,
  nameInputRef,
}: {
  form: EntryForm;
  nameInputRef: Ref<TextInput>;
}) {
  const { fields, errors, updateFields } = form;
  const breweryInputRef = useRef<TextInput>(null);

  return (
    <Card>
      <Section title={t('journal.form.beerSection')}>
        <View style={styles.fieldWithSuggestions}>
          <TextField
            ref={nameInputRef}
            label={t('journal.form.beerName')}
            error={describeFieldError(errors, 'beerName')}
            value={fields.beerName}
            onChangeText={(beerName) => updateFields({ beerName })}
            autoFocus={!form.original}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => breweryInputRef.current?.focus()}
            testID="entry-name"
          />
          {!form.original && <PastBeerSuggestions form={form} />}
        </View>
        <View style={styles.fieldWithSuggestions}>
          <TextField
            ref={breweryInputRef}
            label={t('journal.form.brewery')}
            error={describeFieldError(errors, 'brewery')}
            value={fields.brewery}
            onChangeText={(brewery) => updateFields({ brewery })}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            testID="entry-brewery"
          />
          <BrewerySuggestions form={form} />
        </View>
        <StyleField form={form} />
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  fieldWithSuggestions: { gap: SPACING.xs },
  suggestion: { maxWidth: 260 },
});
