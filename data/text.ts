/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

/** The lookahead skips plain letters and single spaces, for which the Unicode class is slow. */
const SEPARATORS = /(?! ?[a-z])[\p{P}\s]+/gu;

/** Lowercases `text`, removes accents and apostrophes, and turns other punctuation into spaces. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`´]/g, '')
    .replace(/[ßøæœłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

/**
 * Returns the search key for `text`: `normalizeText` with umlaut digraphs collapsed, so that
 * "Kölsch", "Koelsch" and "kolsch" are equal. Apply it to both sides of a comparison.
 */
export function foldText(text: string): string {
  return normalizeText(text).replace(/([aou])e/g, '$1');
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(' ').filter(Boolean);
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Truncates `text` to `maxLength` code points without splitting a surrogate pair. */
export function truncateCodePoints(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}
