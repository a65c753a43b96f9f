import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { hasKnownTerm, readRequest } from '@/server/guide/reading/readRequest';

import { readDishes, readStances } from './read';

describe('stances', () => {
  const expectedByText = {
    'nothing bitter': { bitter: 'avoided' },
    "bitterness isn't my thing": { bitterness: 'avoided' },
    'I do not really like stouts': { stout: 'avoided' },
    'neither sweet nor sour': { sweet: 'avoided', sour: 'avoided' },
    'no sours, stouts or IPAs': { sours: 'avoided', stout: 'avoided', IPA: 'avoided' },
    'not bitter, fruity': { bitter: 'avoided', fruity: 'wanted' },
    'not heavy and refreshing': { heavy: 'avoided', refreshing: 'wanted' },
    'IPAs? Not a fan': { IPA: 'avoided' },
    "wheat beers don't sit well with me": { 'wheat beer': 'avoided' },
    "a stout that won't break the bank": { stout: 'wanted' },
    'a stout, I hate my job': { stout: 'wanted' },
    "I don't mind bitter": { bitter: 'tolerated' },
    "can't get enough hops": { hops: 'wanted' },
    'never tired of porter': { porter: 'wanted' },
    'anything but lager': { lager: 'avoided' },
    'nothing except lager': { lager: 'wanted' },
    'Hate: IPAs, sours': { IPA: 'avoided', sours: 'avoided' },
    'I hate stouts, change my mind': { stout: 'wanted' },
    "it isn't summer without a pilsner": { pilsner: 'wanted' },
    'not too sweet': { sweet: 'moderated' },
    'it was not hoppy enough': { hoppy: 'more' },
    'Guinness is too heavy': { heavy: 'moderated', Guinness: 'baseline' },
    'like Duvel but weaker': { strong: 'less', Duvel: 'wanted' },
    'darker than a pilsner': { dark: 'more', pilsner: 'baseline' },
    'dark or strong': { dark: 'optional', strong: 'optional' },
  };
  for (const [text, expected] of Object.entries(expectedByText)) {
    it(`reads "${text}"`, () => assert.deepEqual(readStances(text), expected));
  }
});

describe('numeric limits', () => {
  const expectedByText = {
    '4.5% tops': { metric: 'abv', min: 0, max: 4.5 },
    'max 4,5 %': { metric: 'abv', min: 0, max: 4.5 },
    'between 6 and 8': { metric: 'abv', min: 6, max: 8 },
    'nothing over five and a half percent': { metric: 'abv', min: 0, max: 5.5 },
    "I don't want anything stronger than 6%": { metric: 'abv', min: 0, max: 6 },
    'under 5%': { metric: 'abv', min: 0, max: 4.99 },
    'anything over 6% knocks me out': { metric: 'abv', min: 0, max: 5.99 },
    '8%+': { metric: 'abv', min: 8, max: Infinity },
    'no less than 7%': { metric: 'abv', min: 7, max: Infinity },
    'anything above 6% sends me to sleep': { metric: 'abv', min: 0, max: 6 },
    "don't show me anything under 7%": { metric: 'abv', min: 7, max: Infinity },
    'I drink 8% stuff but tonight 5% tops': { metric: 'abv', min: 0, max: 5 },
    'nothing in double digits': { metric: 'abv', min: 0, max: 9.49 },
    'in the 4s': { metric: 'abv', min: 4, max: 4.99 },
    'IBU 20 or less': { metric: 'ibu', min: 0, max: 20 },
  };
  for (const [text, expected] of Object.entries(expectedByText)) {
    it(`reads "${text}"`, () => assert.deepEqual(readRequest(text).limits, [expected]));
  }

  for (const text of [
    'under 5 dollars',
    '3 or 4 tacos',
    '70% dark chocolate',
    'friends are over at 7',
  ]) {
    it(`finds none in "${text}"`, () => assert.deepEqual(readRequest(text).limits, []));
  }
});

describe('dishes', () => {
  it('prefers the longest phrase', () => {
    assert.deepEqual(readDishes('sweet and sour pork'), ['sweet and sour pork']);
  });

  it('keeps a cooking method with its dish', () => {
    assert.deepEqual(readDishes('we are having GRILLED lamb'), ['grilled lamb']);
  });

  it('reads chocolate as a food after a pairing phrase', () => {
    assert.deepEqual(readDishes('what goes with chocolate'), ['chocolate']);
  });

  it('reads chocolate as a flavor of the beer', () => {
    assert.deepEqual(readStances('something with chocolate notes'), { chocolate: 'wanted' });
  });

  it('does not take the modifier of a dish for a flavor', () => {
    assert.deepEqual(readStances('bitter greens'), {});
  });

  it('falls back on WordNet for an unlisted food', () => {
    assert.deepEqual(readDishes('lingcod'), ['lingcod']);
  });

  it('names a dish from its description', () => {
    assert.equal(readDishes('thin pastry with honey and pistachios')[0], 'baklava');
  });

  it('reads food emoji', () => assert.deepEqual(readDishes('🍕🍺'), ['pizza']));
});

describe('spelling', () => {
  it('repairs a typo', () => assert.deepEqual(readStances('hefewiezen'), { Hefeweizen: 'wanted' }));

  it('joins a split compound', () => assert.deepEqual(readDishes('sea food'), ['seafood']));

  it('never repairs a real word', () => assert.deepEqual(readStances('a scout at the poster'), {}));
});

describe('temperatures', () => {
  const readWeather = (text) => readRequest(text).occasions.map(({ label }) => label);

  it('reads a high one as heat', () =>
    assert.deepEqual(readWeather('95 degrees'), ['hot weather']));

  it('ignores one whose scale is unclear', () => assert.deepEqual(readWeather('30 degrees'), []));
});

describe('hasKnownTerm', () => {
  it('is true for a dish', () => assert.equal(hasKnownTerm('drunken noodles'), true));

  it('is false for a time of day alone', () =>
    assert.equal(hasKnownTerm('fix my sink tonight'), false));
});
