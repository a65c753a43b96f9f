import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Section } from '@/components/ui/Section';
import { StarInput } from '@/components/ui/StarInput';
import { Text } from '@/components/ui/Text';
import type { EntryForm } from '@/hooks/useEntryForm';
import { t } from '@/i18n';

import { describeFieldError } from './describeFieldError';

export function RatingCard({ form: { fields, errors, updateFields } }: { form: EntryForm }) {
  const { rating } = fields;
  const ratingWords = t('common.rating.words', { returnObjects: true });

  return (
    <Card>
      <Section title={t('journal.form.ratingSection')}>
        <Field error={describeFieldError(errors, 'rating')}>
          <StarInput
            rating={rating}
            onChange={(nextRating) => updateFields({ rating: nextRating })}
            testID="entry-rating"
          />
          {rating === null ? (
            <Text variant="quote" color="textMuted" centered>
              {t('common.rating.prompt')}
            </Text>
          ) : (
            <Text variant="cardTitle" color="action" centered>
              {`${rating} · ${ratingWords[rating * 2 - 1]}`}
            </Text>
          )}
        </Field>
      </Section>
    </Card>
  );
}
