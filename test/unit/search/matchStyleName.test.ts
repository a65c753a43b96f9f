import * as fc from 'fast-check';
import { STYLES } from '@/content/styles';
import { GENERIC_NAMES } from '@/content/styles/nameVocabulary';
import { splitList } from '@/data/search/lexicon';
import { matchStyleName } from '@/data/search/matchStyleName';

test('maps every name in the vocabulary to its own style', () => {
  const mismatchedNames = STYLES.flatMap((style) =>
    [
      style.name,
      ...style.aliases,
      ...style.closestTo,
      ...splitList(GENERIC_NAMES[style.id]),
    ].filter((name) => matchStyleName(name) !== style),
  );
  expect(mismatchedNames).toEqual([]);
});

test.each([
  ['ignores word order', 'Stout, oatmeal', 'oatmeal-stout'],
  ['ignores case and umlaut spelling', 'KOELSCH-STYLE ALE', 'kolsch'],
  ['ignores measurements', 'Hazy 6.5% IPA 440ml', 'hazy-ipa'],
  ['reads an abbreviation with periods', 'N.E.I.P.A.', 'hazy-ipa'],
  ['reads a plural', 'Baltic porters', 'baltic-porter'],
  ['reads a compound written apart', 'Doppel Bock', 'doppelbock'],
  ['reads words written together', 'Milkstout', 'milk-stout'],
  ['reads the head of an unknown compound', 'Weihnachtsbock', 'doppelbock'],
  ['reads another language', 'Tmavý ležák 13°', 'munich-dunkel'],
  ['reads a nationality', 'British Porter', 'english-porter'],
  ['prefers a style to its category', 'Sour: cucumber gose', 'gose'],
  ['prefers strength to an ingredient', 'Imperial Rye IPA', 'double-ipa'],
  ['prefers color to origin', 'European dark lager', 'munich-dunkel'],
  ['prefers the head noun', 'Triple Berry Stout', 'irish-stout'],
  ['applies strength across unknown words', 'Imperial Maple Pecan Stout', 'imperial-stout'],
  ['does not apply color across unknown words', 'Black Dog IPA', 'american-ipa'],
  ['does not read double dry hopping as strength', 'Double Dry-Hopped IPA', 'hazy-ipa'],
  ['finds a style in a beer name', 'Low Tide Gose', 'gose'],
  ['accepts an everyday word at the end', 'Harbor Bitter', 'english-bitter'],
  ['recognizes a famous beer', 'Guinness', 'irish-stout'],
  ['treats barley wine as beer', 'Barley Wine 2019', 'barley-wine'],
  ['treats a spirit as a flavoring of beer', 'Rum Raisin Porter', 'english-porter'],
  ['treats a spirit barrel as part of a beer', 'Bourbon Barrel Stout', 'imperial-stout'],
  ['treats a cider barrel as part of a beer', 'Cider Barrel Saison', 'saison'],
  ['keeps the style of an alcohol-free beer', 'Alcohol-free Weissbier', 'hefeweizen'],
])('%s: "%s"', (_behavior, text, expectedId) => {
  expect(matchStyleName(text)?.id).toBe(expectedId);
});

test.each([
  '',
  'NA',
  'Beer',
  'Second Sun',
  'Banana Boat',
  'Bitter End',
  'Golden Hour',
  'Endless Summer',
  'constructor',
])('finds no style in "%s"', (text) => {
  expect(matchStyleName(text)).toBeUndefined();
});

test.each([
  'Farmhouse Cider',
  'Cider, barrel aged sour',
  'Session Mead',
  'Sour Cherry Seltzer',
  'Kombucha Ale',
  'Red Wine',
  'Whiskey Sour',
  'Wheat Vodka',
  'Stout Cask Whiskey',
  'Scotch',
  'Golden Ginger Ale',
])('gives no style to the drink "%s"', (text) => {
  expect(matchStyleName(text)).toBeUndefined();
});

test('gives no style to a cider or mead named after any style', () => {
  const property = fc.property(
    fc.constantFrom(...STYLES),
    fc.constantFrom('Cider', 'Perry', 'Mead', 'Hard Seltzer'),
    (style, drink) => {
      expect(matchStyleName(`${drink} - ${style.name}`)).toBeUndefined();
    },
  );
  fc.assert(property, { seed: 1 });
});
