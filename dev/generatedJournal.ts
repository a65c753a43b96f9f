import { createHash } from 'node:crypto';

import { v4 as createUuidV4 } from 'uuid';

import { STYLES } from '@/content/styles';
import { addLocalDays } from '@/data/dates';
import type { TastingEntry } from '@/data/journal/types';

const NAME_WORDS =
  'Amber Night Harbor Second Copper Wild Northern Quiet Salt Iron Summer Old Ferry Sun Tide Orchard Lantern Ridge Meadow Anchor Mølle Bräu'.split(
    ' ',
  );
const NOTE_WORDS =
  'lime toast caramel pine dry soft bright roasty finish with a long bitter sweet foam hazy crisp smoke cherry bread pepper, lovely thin. café'.split(
    ' ',
  );
const NOTE_LENGTH = 150;
const LAST_DATE = '2026-12-31';
const DAY_SPAN = 3650;

function joinWords(words: string[], bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => words[byte % words.length]).join(' ');
}

/** Returns `entryCount` varied entries with 150-character notes. The same `seed` gives the same entries. */
export function generateEntries(entryCount: number, seed = 0): TastingEntry[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const bytes = createHash('sha512').update(`${seed}/${index}`).digest();
    const date = addLocalDays(LAST_DATE, -(bytes.readUInt16BE(16) % DAY_SPAN));
    const timestamp = `${date}T19:00:00.000Z`;
    return {
      id: createUuidV4({ random: bytes.subarray(0, 16) }),
      beerName: joinWords(NAME_WORDS, bytes.subarray(18, 21)),
      brewery: `${joinWords(NAME_WORDS, bytes.subarray(21, 23))} Brewing`,
      date,
      rating: ((bytes.readUInt8(23) % 10) + 1) / 2,
      styleId: STYLES[bytes.readUInt8(24) % STYLES.length]?.id ?? null,
      note: joinWords(NOTE_WORDS, bytes.subarray(25)).slice(0, NOTE_LENGTH).trim(),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  });
}
