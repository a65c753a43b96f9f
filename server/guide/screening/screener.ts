import { classifySegments, type ScreeningContext } from './classifier';
import { createSentenceEncoder } from './encoder';
import { DECLINE_MESSAGES, type DeclineReason } from './reasons';
import { findRuleReason } from './rules';
import { splitSegments } from './segments';
import { loadWeights } from './weightsFile';

type Decline = { reason: DeclineReason; message: string };

export type Screener = {
  /** Resolves to null when the request should be answered. */
  screenText(text: string, context: ScreeningContext): Promise<Decline | null>;
  close(): Promise<void>;
};

export async function createScreener(): Promise<Screener> {
  const weights = await loadWeights();
  const encoder = await createSentenceEncoder();
  return {
    async screenText(text, context) {
      const segments = splitSegments(text);
      const classifierReason = await classifySegments(segments, context, { weights, encoder });
      // A rule names the reason more reliably, but a sign of self-harm always gets its message.
      const reason =
        classifierReason === 'selfHarm'
          ? classifierReason
          : (findRuleReason(segments) ?? classifierReason);
      return reason && { reason, message: DECLINE_MESSAGES[reason] };
    },
    close: () => encoder.close(),
  };
}
