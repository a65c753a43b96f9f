import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { getMetricMidpoint } from '@/data/styleMetrics';
import { readNote, readRequest } from '@/server/guide/reading/readRequest';

import { readStances } from './read';
import { recommendCatalogStyles } from './recommend';

describe('a remark about a polarizing term', () => {
  for (const [text, label, expected] of [
    ['dark beer always feels like homework', 'dark', 'avoided'],
    ['boozy beers put me to sleep', 'boozy', 'avoided'],
    ['I keep abandoning bitter beers', 'bitter', 'avoided'],
    ['tried a sour once, it was like drinking vinegar', 'sour', 'avoided'],
    ['why is all beer so bitter', 'bitter', 'avoided'],
    ['wouldn’t cross the road for an IPA', 'IPA', 'avoided'],
    ['sour is where I tap out, caramel is more my speed', 'sour', 'avoided'],
    ['hops make me happy', 'hops', 'wanted'],
    ['sours are all I drink lately', 'sours', 'wanted'],
    ['destroy me with hops', 'hops', 'wanted'],
    ['strong beer for a miserable night', 'strong', 'wanted'],
    ['gose was a shock, more like that', 'Gose', 'wanted'],
    ['Peroni is everywhere', 'Peroni', 'wanted'],
  ]) {
    it(`reads "${text}" as ${expected}`, () => {
      assert.equal(readStances(text)[label], expected);
    });
  }

  it('is no dislike in a journal note', () => {
    assert.equal(readNote('The bitterness is firm')[0].stance, 'wanted');
  });
});

describe('an implied limit', () => {
  for (const [text, metric, max] of [
    ['nothing strong', 'abv', 5],
    ['the mildest one, alcohol wise', 'abv', 4.5],
    ['not dark', 'srm', 10],
    ['not bitter', 'ibu', 25],
  ]) {
    it(`keeps every pick for "${text}" within ${max} ${metric}`, () => {
      for (const style of recommendCatalogStyles(text))
        assert.ok(getMetricMidpoint(style, metric) <= max, style.id);
    });
  }

  it('excludes porters along with stouts', () => {
    for (const { familyId } of recommendCatalogStyles('no stouts, rainy night by the fire'))
      assert.notEqual(familyId, 'porter-stout');
  });
});

describe('a loosely worded number', () => {
  for (const [text, expected] of [
    ['5% is my speed bump', { metric: 'abv', min: 4, max: 5 }],
    ['wake me when it hits 8%', { metric: 'abv', min: 8, max: 9 }],
    ['somewhere in the fours', { metric: 'abv', min: 4, max: 4.99 }],
    ['if it’s under 8% forget it', { metric: 'abv', min: 8, max: Infinity }],
    ['twenty five IBU tops', { metric: 'ibu', min: 0, max: 25 }],
  ]) {
    it(`reads "${text}"`, () => {
      assert.deepEqual(readRequest(text).limits, [expected]);
    });
  }
});
