/** Returns a non-capturing group in which each line of `source` is one or more alternatives. */
export function buildGroup(source: string): string {
  return `(?:${source.trim().replace(/\s*\n\s*/g, '|')})`;
}

/** Compiles `source`, in the format of `buildGroup`, to match whole words of normalized text. */
export function compilePattern(source: string, flags?: string): RegExp {
  return new RegExp(`\\b${buildGroup(source)}\\b`, flags);
}

/** Matches a space and up to three words. */
export const GAP = '(?: \\w+){0,3} ';
