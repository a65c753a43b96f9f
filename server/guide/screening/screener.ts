import { DECLINE_MESSAGES, type DeclineReason } from './reasons';
import { findRuleReason } from './rules';
import { splitSegments } from './segments';

type ScreeningContext = { hasKnownTerm(sentence: string): boolean };

type Decline = { reason: DeclineReason; message: string };

export type Screener = {
  /** Resolves to null when the request should be answered. */
  screenText(text: string, context: ScreeningContext): Promise<Decline | null>;
  close(): Promise<void>;
};

export async function createScreener(): Promise<Screener> {
  return {
    async screenText(text) {
      const reason = findRuleReason(splitSegments(text));
      return reason && { reason, message: DECLINE_MESSAGES[reason] };
    },
    async close() {},
  };
}
