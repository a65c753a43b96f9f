import { CONTRAST_WORDS } from '../vocabulary/grammar';
import type { Slot } from './scope';
import { isCue } from './cues';
import { createWordSet, STOP } from './words';

const contrastWords = createWordSet(CONTRAST_WORDS);

/** `terminator` is the boundary marker or conjunction that ends the clause. */
export type Clause = { slots: Slot[]; terminator: string };

export function splitClauses(slots: readonly Slot[]): Clause[] {
  const clauses: Clause[] = [];
  let current: Slot[] = [];
  for (const slot of slots) {
    if (isCue(slot.sense, 'stop', 'comma') || contrastWords.has(slot.text)) {
      clauses.push({ slots: current, terminator: slot.text });
      current = [];
    } else {
      current.push(slot);
    }
  }
  clauses.push({ slots: current, terminator: STOP });
  return clauses.filter((clause) => clause.slots.length > 0);
}
