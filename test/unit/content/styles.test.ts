import { FAMILY_IDS } from '@/content/families';
import { FLAVOR_TAGS } from '@/content/flavors';
import { GLASS_NAMES } from '@/content/glasses';
import { ORIGINS } from '@/content/origins';
import { STYLE_IDS } from '@/content/styleIds';
import { STYLES } from '@/content/styles';
import type { Style } from '@/content/types';
import { findStyle } from '@/data/catalog';
import { foldText } from '@/data/text';

import { findDuplicates } from './findDuplicates';

function findInvalidIds(isValid: (style: Style) => boolean) {
  return STYLES.filter((style) => !isValid(style)).map((style) => style.id);
}

function isBetween(value: number, min: number, max: number) {
  return value >= min && value <= max;
}

describe('the catalog', () => {
  test('has 50 styles', () => {
    expect(STYLES).toHaveLength(50);
  });

  test('is in the order of STYLE_IDS', () => {
    expect(STYLES.map((style) => style.id)).toEqual(STYLE_IDS);
  });

  test('has 8 families', () => {
    expect(FAMILY_IDS).toHaveLength(8);
  });

  test('has a style in every family, in family order', () => {
    expect([...new Set(STYLES.map((style) => style.familyId))]).toEqual(FAMILY_IDS);
  });

  test('has a style for every flavor tag', () => {
    expect(new Set(STYLES.flatMap((style) => style.flavorTags))).toEqual(new Set(FLAVOR_TAGS));
  });

  test('has a style from every origin', () => {
    expect(new Set(STYLES.map((style) => style.originCountry))).toEqual(new Set(ORIGINS));
  });

  test('uses every glass', () => {
    expect(new Set(STYLES.map((style) => style.glass))).toEqual(new Set(Object.keys(GLASS_NAMES)));
  });

  test('gives each name to one style only', () => {
    const names = STYLES.flatMap((style) => [style.name, ...style.aliases, ...style.closestTo]);
    expect(findDuplicates(names.map(foldText))).toEqual([]);
  });

  test('opens no two stories with the same three words', () => {
    const openings = STYLES.map((style) => style.story.split(' ').slice(0, 3).join(' '));
    expect(findDuplicates(openings)).toEqual([]);
  });
});

describe('every style', () => {
  test('has a story of 120 to 200 words', () => {
    expect(findInvalidIds(({ story }) => isBetween(story.split(/\s+/).length, 120, 200))).toEqual(
      [],
    );
  });

  test('has a story of 2 or 3 paragraphs', () => {
    expect(findInvalidIds(({ story }) => isBetween(story.split('\n\n').length, 2, 3))).toEqual([]);
  });

  test('has a summary under 110 characters', () => {
    expect(findInvalidIds(({ summary }) => summary.length < 110)).toEqual([]);
  });

  test('states no temperature in prose', () => {
    const temperature = /°|degrees|celsius|fahrenheit/i;
    expect(findInvalidIds(({ summary, story }) => !temperature.test(summary + story))).toEqual([]);
  });

  test('has its own illustration', () => {
    expect(findInvalidIds(({ id, imageKey }) => imageKey === id)).toEqual([]);
  });

  describe.each([
    ['examples', 2, 4],
    ['aromaTags', 3, 5],
    ['flavorTags', 3, 6],
    ['pairings', 4, 5],
    ['nearbyStyleIds', 3, 5],
  ] as const)('in %s', (field, min, max) => {
    test(`has ${min} to ${max} values`, () => {
      expect(findInvalidIds((style) => isBetween(style[field].length, min, max))).toEqual([]);
    });

    test('repeats no value', () => {
      expect(STYLES.flatMap((style) => findDuplicates(style[field]))).toEqual([]);
    });
  });

  test.each([
    ['abvMin', 'abvMax', 2, 13],
    ['ibuMin', 'ibuMax', 0, 100],
    ['srmMin', 'srmMax', 1, 40],
    ['serveTempMinC', 'serveTempMaxC', 2, 14],
  ] as const)('has %s below %s, within %d to %d', (minField, maxField, min, max) => {
    const hasValidRange = (style: Style) =>
      min <= style[minField] && style[minField] < style[maxField] && style[maxField] <= max;
    expect(findInvalidIds(hasValidRange)).toEqual([]);
  });

  test('rates each trait with an integer from 0 to 5', () => {
    const hasValidTraits = ({ traits }: Style) =>
      Object.values(traits).every((value) => Number.isInteger(value) && isBetween(value, 0, 5));
    expect(findInvalidIds(hasValidTraits)).toEqual([]);
  });

  test.each([
    ['bitter', 'bitterness'],
    ['sweet', 'sweetness'],
    ['tart', 'sourness'],
    ['smoke', 'smoke'],
  ] as const)('tagged %s rates at least 3 for %s', (tag, trait) => {
    const isConsistent = (style: Style) =>
      !style.flavorTags.includes(tag) || style.traits[trait] >= 3;
    expect(findInvalidIds(isConsistent)).toEqual([]);
  });

  test('lists only other catalog styles as nearby', () => {
    const hasValidNeighbors = (style: Style) =>
      style.nearbyStyleIds.every((id) => id !== style.id && findStyle(id) !== undefined);
    expect(findInvalidIds(hasValidNeighbors)).toEqual([]);
  });

  test('has a nearby style in another family', () => {
    const crossesFamilies = (style: Style) =>
      style.nearbyStyleIds.some((id) => findStyle(id)?.familyId !== style.familyId);
    expect(findInvalidIds(crossesFamilies)).toEqual([]);
  });
});
