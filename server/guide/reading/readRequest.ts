import { prependDescribedDish } from './describedDishes';
import { isForeignLanguage, isGibberish, lacksEnglish } from './language';
import { matchPhrases } from './lexicon';
import { readMeal } from './meal';
import { extractNumericLimits } from './numericLimits';
import { isCue } from './cues';
import { isFunctionWord } from './scope';
import { chooseSenses } from './senses';
import { repairWords } from './spelling';
import { readMentions } from './stances';
import { describeTemperatures } from './temperatures';
import type { Match, Mention, Reading, Sense, Stance, Token } from './types';
import { splitText } from './words';

/** Beer at or below this ABV is sold as alcohol-free, allowing for the tolerance of "about 0.5%". */
const ALCOHOL_FREE_MAX_ABV = 1;

function filterByKind<Kind extends Sense['kind']>(mentions: readonly Mention[], kind: Kind) {
  return mentions.filter((mention): mention is Mention & Mention<Kind> => mention.kind === kind);
}

/** Keeps one mention of each entry and stance, so that saying a thing twice does not double it. */
function removeRepeats<Item extends { entry: object; stance: Stance }>(mentions: Item[]): Item[] {
  const stancesByEntry = new Map<object, Stance[]>();
  return mentions.filter(({ entry, stance }) => {
    const stances = stancesByEntry.get(entry) ?? [];
    if (stances.includes(stance)) return false;
    stancesByEntry.set(entry, [...stances, stance]);
    return true;
  });
}

function isNamedDish({ senses }: Match): boolean {
  return senses.length === 1 && senses[0]?.kind === 'food' && senses[0].entry.prominence === 3;
}

function readTokens(text: string): Token[] {
  const words = splitText(text);
  const matches = matchPhrases(words);
  // Only a dish can be trusted in another language, where a flavor or a style may be negated.
  if (isForeignLanguage(matches)) return chooseSenses(matches.filter(isNamedDish));
  const repairedWords = repairWords(words);
  return isGibberish(repairedWords)
    ? []
    : chooseSenses(matchPhrases(prependDescribedDish(repairedWords)));
}

export function readRequest(text: string): Reading {
  const { limits, remainder } = extractNumericLimits(describeTemperatures(text));
  const tokens = readTokens(remainder);
  const mentions = readMentions(tokens, 'request');
  const affirmed = mentions.filter(({ stance }) => stance !== 'avoided');
  const styleMentions = filterByKind(mentions, 'styles');

  const intents = new Set(
    filterByKind(mentions, 'intent')
      .filter(({ intent, stance }) => intent !== 'ale' || stance === 'wanted')
      .map(({ intent }) => intent),
  );
  const attainableLimits = limits.filter(
    ({ metric, max }) => metric !== 'abv' || max > ALCOHOL_FREE_MAX_ABV,
  );
  if (attainableLimits.length < limits.length) intents.add('alcoholFree');

  // "A beer, please" is an open request. "A beer for my zorb" has a part that was not understood.
  const isBareOrder =
    tokens.some(({ sense }) => isCue(sense, 'beer')) &&
    tokens.every(({ text: word, sense }) => sense ?? word.length <= 3);

  return {
    flavors: removeRepeats(filterByKind(mentions, 'flavor')),
    foods: readMeal(filterByKind(affirmed, 'food'), tokens),
    occasions: removeRepeats(filterByKind(affirmed, 'occasion')),
    drinks: removeRepeats(filterByKind(mentions, 'drink')),
    styles: styleMentions.filter(({ role }) => role !== 'origin'),
    origins: styleMentions.filter(({ role }) => role === 'origin'),
    limits: attainableLimits,
    intents,
    isUnderstood: mentions.length > 0 || limits.length > 0 || isBareOrder,
  };
}

/** True when `text` is not English and none of it was understood. */
export function isUnreadable(text: string): boolean {
  return lacksEnglish(splitText(text)) && !readRequest(text).isUnderstood;
}

/** Reads the flavors of a journal note. Typos are left alone, since a request carries 20 notes. */
export function readNote(note: string): Mention<'flavor'>[] {
  const tokens = chooseSenses(matchPhrases(splitText(note)));
  return filterByKind(readMentions(tokens, 'note'), 'flavor');
}

/** True when `sentence` names a flavor, food, drink, beer, style, limit or a specific occasion. */
export function hasKnownTerm(sentence: string): boolean {
  const { flavors, foods, drinks, styles, limits, occasions } = readRequest(sentence);
  return (
    [flavors, foods, drinks, styles, limits].some((found) => found.length > 0) ||
    occasions.some(({ entry }) => entry.prominence > 1)
  );
}

/** True when `sentence` has nothing but vocabulary terms and function words. */
export function isFullyKnown(sentence: string): boolean {
  return matchPhrases(repairWords(splitText(sentence))).every(
    ({ text, senses }) => senses.length > 0 || isFunctionWord(text),
  );
}
