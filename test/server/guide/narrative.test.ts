import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { readDishes, readStances } from './read';

function testStances(expectedByText) {
  for (const [text, expected] of Object.entries(expectedByText)) {
    it(`reads "${text}"`, () => assert.deepEqual(readStances(text), expected));
  }
}

describe('an indirect dislike', () =>
  testStances({
    'bitter, sour, smoky: all no': { bitter: 'avoided', sour: 'avoided', smoky: 'avoided' },
    'Bitter? Sour? None of those.': { bitter: 'avoided', sour: 'avoided' },
    'dealbreakers: bitter, sour. likes: caramel': {
      bitter: 'avoided',
      sour: 'avoided',
      caramel: 'wanted',
    },
    'I hate bitter, sour and smoky beers': { bitter: 'avoided', sour: 'avoided', smoky: 'avoided' },
    'hard no on sours': { sours: 'avoided' },
    'stouts yes, sours no': { stout: 'wanted', sours: 'avoided' },
    'love stouts and sours suck': { stout: 'wanted', sours: 'avoided' },
    'sours 👎': { sours: 'avoided' },
    "my wife loves IPAs but I can't stand them": { IPA: 'avoided' },
    'used to love IPAs, not anymore': { IPA: 'avoided' },
    'IPAs taste like soap': { IPA: 'avoided' },
    'me and stouts have never got along': { stout: 'avoided' },
    'I never got along with anything sour': { sour: 'avoided' },
    'keep the bitterness down': { bitterness: 'avoided' },
    'I avoid the darker ones': { dark: 'less' },
    'sours put me off, and so does smoke': { sours: 'avoided', smoke: 'avoided' },
    'the least bitter one': { bitter: 'least' },
  }));

describe('a negative word that states no dislike', () =>
  testStances({
    'stouts never let me down': { stout: 'wanted' },
    'a stout after a horrible commute': { stout: 'wanted' },
    'stout because work was a nightmare': { stout: 'wanted' },
    'sour enough to make me wince': { sour: 'wanted' },
    'hate bitter, sweet and fruity please': {
      bitter: 'avoided',
      sweet: 'wanted',
      fruity: 'wanted',
    },
    "dark, malty, bitterness isn't my thing": {
      dark: 'wanted',
      malty: 'wanted',
      bitterness: 'avoided',
    },
  }));

describe('background', () => {
  testStances({
    'a heavy day and a sour mood, so something malty': { malty: 'wanted' },
    'I had a porter yesterday. Something crisp': { crisp: 'wanted' },
    'I drink IPAs but tonight I want something malty': { malty: 'wanted' },
    'my husband drinks Guinness, I prefer fruity things': { fruity: 'wanted' },
    'I had a Guinness yesterday. Something stronger': { Guinness: 'wanted', strong: 'more' },
  });

  it('drops a dish that was replaced', () => {
    assert.deepEqual(readDishes('We were going to have steak, but now it is sea bass'), [
      'sea bass',
    ]);
  });
});
