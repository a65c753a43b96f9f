import { toSingleLine } from './cells';
import { findHeaderNameLayout } from './headerNames';
import { type ChoiceQuestion, NAME_LAYOUTS, type NameLayout } from './types';

const SAMPLE_SIZE = 200;
const MAX_COMBINED_LENGTH = 400;

type NamePattern = { pattern: RegExp; usualLayout: NameLayout };

const NAME_PATTERNS: NamePattern[] = [
  { pattern: /^(.+?) [-–—]+ (.+)$/, usualLayout: 'breweryFirst' },
  { pattern: /^(.+?) ?[/|] ?(.+)$/, usualLayout: 'breweryFirst' },
  { pattern: /^(.+?) ?: (.+)$/, usualLayout: 'breweryFirst' },
  { pattern: /^(.+) by (.+)$/, usualLayout: 'beerFirst' },
  { pattern: /^(.+) \((.+)\)$/, usualLayout: 'beerFirst' },
  { pattern: /^(.+?), (.+)$/, usualLayout: 'breweryFirst' },
];

export type NameColumn = {
  question?: ChoiceQuestion<'nameLayout'>;
  /** Returns undefined unless `name` holds both a brewery and a beer. */
  splitName(name: string): { beerName: string; brewery: string } | undefined;
};

function matchName(name: string, pattern: RegExp): RegExpExecArray | null {
  return name.length > MAX_COMBINED_LENGTH ? null : pattern.exec(name);
}

/** Detects a beer column that also holds the brewery, for a file without a brewery column. */
export function analyzeNameColumn(
  cells: readonly string[],
  answer: NameLayout | undefined,
  header: string,
): NameColumn | undefined {
  const names = cells.filter(Boolean).slice(0, SAMPLE_SIZE).map(toSingleLine);
  const { pattern, usualLayout, matches } = NAME_PATTERNS.map((candidate) => ({
    ...candidate,
    matches: names.filter((name) => matchName(name, candidate.pattern)),
  })).reduce((best, next) => (next.matches.length > best.matches.length ? next : best));

  const [example] = matches;
  const statedLayout = findHeaderNameLayout(header);
  if (!example || (!statedLayout && matches.length < names.length / 2)) return undefined;

  const layout = answer ?? statedLayout ?? usualLayout;
  return {
    question: statedLayout
      ? undefined
      : { kind: 'nameLayout', answer, suggestion: usualLayout, choices: NAME_LAYOUTS, example },
    splitName(name) {
      const [, first, second] = matchName(name, pattern) ?? [];
      if (!first || !second || layout === 'beerOnly') return undefined;
      return layout === 'beerFirst'
        ? { beerName: first, brewery: second }
        : { beerName: second, brewery: first };
    },
  };
}
