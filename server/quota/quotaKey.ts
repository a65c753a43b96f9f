import { createHmac, randomUUID } from 'node:crypto';

import { addLocalDays, type LocalDate } from '@/data/dates';
import type { GuideRequest } from '@/data/guide/contract';
import { toUtcDate } from '@/server/utcDates';

import type { QuotaKey } from './types';

/** Accepts a device date from 1 day before to 2 days after the UTC date, else uses the UTC date. */
function resolveQuotaDate(localDate: LocalDate | undefined, now: Date): LocalDate {
  const utcDate = toUtcDate(now);
  if (localDate === undefined) return utcDate;
  const isPlausible =
    localDate >= addLocalDays(utcDate, -1) && localDate <= addLocalDays(utcDate, 2);
  return isPlausible ? localDate : utcDate;
}

/**
 * The HMAC key is the random `requestId`, which is never stored, so a stored fingerprint cannot be
 * matched against guessed texts. A request without an id gets a unique fingerprint.
 */
function createFingerprint(text: string, requestId: string = randomUUID()): string {
  return createHmac('sha256', requestId).update(text).digest('base64url');
}

export function createQuotaKey(request: GuideRequest, now: Date): QuotaKey {
  return {
    installId: request.installId,
    quotaDate: resolveQuotaDate(request.localDate, now),
    fingerprint: createFingerprint(request.text, request.requestId),
  };
}
