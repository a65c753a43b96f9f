import { describeDifferences } from '@/components/compare/describeDifferences';
import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import { compare } from '@/i18n/en/compare';

const PAIRS = STYLES.flatMap((first, index) =>
  STYLES.slice(index + 1).map((second) => [first, second]),
);
const TRIPLES = PAIRS.flatMap((pair) =>
  STYLES.slice(STYLES.indexOf(pair[1]!) + 1).map((third) => [...pair, third]),
);

function exceedsMetric(metric, higher, lower, isHedged) {
  const [min, max] = [`${metric}Min`, `${metric}Max`];
  if (!isHedged) return higher[min] > lower[max];
  const gaps = [higher[min] - lower[min], higher[max] - lower[max]];
  return gaps.every((gap) => gap >= 0) && gaps.some((gap) => gap > 0);
}

const createAboveCheck = (metric) => (style, other, isHedged) =>
  exceedsMetric(metric, style, other, isHedged);
const createBelowCheck = (metric) => (style, other, isHedged) =>
  exceedsMetric(metric, other, style, isHedged);
const createTraitCheck = (trait) => (style, other) => style.traits[trait] > other.traits[trait];

/** The meaning of each English phrase, defined independently of the code under test. */
const PHRASE_CHECKS: [RegExp, (style: Style, other: Style, isHedged: boolean) => boolean][] = [
  [/(more|most) bitter/, createAboveCheck('ibu')],
  [/(less|least) bitter/, createBelowCheck('ibu')],
  [/stronge/, createAboveCheck('abv')],
  [/lowe\w+ in alcohol/, createBelowCheck('abv')],
  [/darke/, createAboveCheck('srm')],
  [/pale/, createBelowCheck('srm')],
  [/sour/, createTraitCheck('sourness')],
  [/smokie/, createTraitCheck('smoke')],
  [/roastie/, createTraitCheck('roast')],
  [/sweete/, createTraitCheck('sweetness')],
  [/hoppie/, createTraitCheck('hopAroma')],
];

function areComparisonsTrue(name: string, text: string, styles: Style[]) {
  const subject = styles.find((style) => style.name === name)!;
  const phrases = text.split(/, | and /);
  return phrases.every((phrase, index) => {
    const isHedged = phrases.slice(0, index + 1).some((item) => item.startsWith('usually'));
    const [, checkPhrase] = PHRASE_CHECKS.find(([pattern]) => pattern.test(phrase))!;
    return styles.every((other) => other === subject || checkPhrase(subject, other, isHedged));
  });
}

function areFlavorsTrue(text: string, styles: Style[]) {
  const clauses = text.replace(/(, which)? stands out/, '').split(/, | and /);
  return clauses.every((clause) => {
    const [name, phrase] = clause.split(' for its ');
    const owners = styles.filter(({ flavorTags }) =>
      flavorTags.some((tag) => compare.summary.flavors[tag] === phrase),
    );
    return owners.length === 1 && owners[0]!.name === name;
  });
}

function isSentenceTrue(sentence: string, styles: Style[]) {
  if (sentence === compare.summary.noDifference) {
    return new Set(styles.map(({ flavorTags }) => [...flavorTags].sort().join())).size === 1;
  }
  const match = /^(.+?) is (.+?)(?: of the three)?(?:(?: than|, while) (.+))?\.$/.exec(sentence);
  if (!match) return areFlavorsTrue(sentence.slice(0, -1), styles);
  const [, subject, comparisons, remainder = ''] = match;
  const [name, flavor] = subject!.split(/, with its |,$/);
  return (
    (!flavor || areFlavorsTrue(`${name} for its ${flavor}`, styles)) &&
    areComparisonsTrue(name!, comparisons!, styles) &&
    (!remainder.includes('stands out') || areFlavorsTrue(remainder, styles))
  );
}

test.each([
  ['pair', PAIRS, 1225],
  ['triple', TRIPLES, 19_600],
])('the sentence is true for every %s', (_name, groups, expectedCount) => {
  const failures = groups.filter((styles) => !isSentenceTrue(describeDifferences(styles), styles));
  expect(groups).toHaveLength(expectedCount);
  expect(failures.map(describeDifferences)).toEqual([]);
});

test.each([
  [
    ['gose', 'berliner-weisse'],
    'Gose, with its pinch of salt, is stronger than Berliner Weisse, which stands out for its bready malt.',
  ],
  [['witbier', 'hefeweizen'], 'Witbier stands out for its citrus and Hefeweizen for its banana.'],
] as const)('%j reads "%s"', (styleIds, expected) => {
  expect(describeDifferences(styleIds.map(getStyle))).toBe(expected);
});

test('color is never compared for Fruit Lambic, whose SRM omits the fruit', () => {
  const pairs = PAIRS.filter((pair) => pair.includes(getStyle('fruit-lambic')));
  expect(pairs.map(describeDifferences).join()).not.toMatch(/paler|darker/);
});
