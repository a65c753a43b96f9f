import type { Cue } from '../vocabulary/grammar';
import type { Sense } from './types';

export function isCue(sense: Sense | undefined, ...cues: readonly Cue[]): boolean {
  return sense?.kind === 'cue' && cues.includes(sense.cue);
}
