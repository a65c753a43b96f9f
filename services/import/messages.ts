import { t } from '@/i18n';

import type { ImportError } from './importError';
import type { ImportQuestion, SkippedRow } from './types';

export function describeImportError({ code, values, message }: ImportError): string {
  return t(`importMessages.errors.${code}`, { ...values, defaultValue: message });
}

export function describeSkippedRow({ reason, value }: SkippedRow): string {
  return t(`importMessages.skipReasons.${reason}`, { value });
}

export function describeQuestion(question: ImportQuestion): string {
  return question.kind === 'fallbackDate'
    ? t('importMessages.questions.fallbackDate.prompt', { count: question.rowCount })
    : t(`importMessages.questions.${question.kind}.prompt`, { example: question.example });
}
