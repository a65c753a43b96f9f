import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { DatePickerChip } from '@/components/ui/DatePickerChip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/data/dates';
import { useToday } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';
import { formatRelativeDate } from '@/i18n/format';
import { describeQuestion } from '@/services/import/messages';
import type { ImportOptions, ImportQuestion } from '@/services/import/types';

import { formatRatingScale } from './ColumnSettings';

type Choice = { value: ImportQuestion['answer']; label: string };

function getChoices(question: ImportQuestion, today: LocalDate): Choice[] {
  switch (question.kind) {
    case 'dateOrder':
      return question.choices.map((value) => ({
        value,
        label: t(`importMessages.questions.dateOrder.${value}`),
      }));
    case 'nameLayout':
      return question.choices.map((value) => ({
        value,
        label: t(`importMessages.questions.nameLayout.${value}`),
      }));
    case 'ratingScale':
      return question.choices.map((value) => ({ value, label: formatRatingScale(value) }));
    case 'fallbackDate':
      return [
        { value: null, label: t('importMessages.questions.fallbackDate.skip') },
        ...Array.from(new Set([question.suggestion, today]), (value) => ({
          value,
          label: formatRelativeDate(value, today),
        })),
      ];
  }
}

type QuestionCardProps = {
  ref?: Ref<View>;
  label: string;
  question: ImportQuestion;
  options: ImportOptions;
  hasError: boolean;
  onAnswer(patch: ImportOptions): void;
};

export function QuestionCard({
  ref,
  label,
  question,
  options,
  hasError,
  onAnswer,
}: QuestionCardProps) {
  const { colors } = useTheme();
  const today = useToday();
  const prompt = describeQuestion(question);
  const choices = getChoices(question, today);
  // `question.answer` lags behind `options` while the preview is recomputed.
  const answer = options[question.kind];
  const isAnswered = answer !== undefined;

  return (
    <View ref={ref} tabIndex={-1}>
      <Card
        color={isAnswered ? 'card' : 'highlight'}
        style={[styles.card, hasError && { borderColor: colors.danger }]}
      >
        <Field label={label} error={hasError ? t('transfer.preview.answerRequired') : undefined}>
          <Text variant="cardTitle">{prompt}</Text>
          <View role="radiogroup" aria-label={prompt}>
            <ChipGroup>
              {choices.map((choice) => (
                <Chip
                  key={choice.label}
                  role="radio"
                  label={choice.label}
                  isSelected={choice.value === answer}
                  onPress={() => onAnswer({ [question.kind]: choice.value })}
                />
              ))}
              {question.kind === 'fallbackDate' && (
                <DatePickerChip
                  date={options.fallbackDate ?? today}
                  maximumDate={today}
                  isSelected={isAnswered && choices.every(({ value }) => value !== answer)}
                  onChange={(fallbackDate) => onAnswer({ fallbackDate })}
                />
              )}
            </ChipGroup>
          </View>
        </Field>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 2, borderColor: 'transparent' } });
