import { getStyle } from '@/data/catalog';
import { areColumnsDifferent, isUniqueValue, listAddableStyleIds } from '@/data/compare/columns';

const splitColumns = (text: string) => text.split(' | ').map((column) => column.split(' '));

test.each([
  ['pine citrus | citrus pine', false],
  ['pine citrus | pine', true],
  ['pine | pine | citrus', true],
  ['pine citrus', false],
])('areColumnsDifferent for "%s" is %s', (text, expected) => {
  expect(areColumnsDifferent(splitColumns(text))).toBe(expected);
});

test.each([
  ['pine | citrus | citrus', true],
  ['pine | pine | citrus', false],
  ['pine', false],
])('isUniqueValue of pine in "%s" is %s', (text, expected) => {
  expect(isUniqueValue('pine', splitColumns(text))).toBe(expected);
});

describe('listAddableStyleIds', () => {
  const styleIds = listAddableStyleIds([
    { ...getStyle('dubbel'), nearbyStyleIds: ['doppelbock', 'tripel', 'quadrupel'] },
    { ...getStyle('tripel'), nearbyStyleIds: ['saison', 'quadrupel'] },
  ]);

  test('starts with shared neighbors, then other neighbors', () => {
    expect(styleIds.slice(0, 3)).toEqual(['quadrupel', 'doppelbock', 'saison']);
  });

  test('omits only the compared styles', () => {
    expect(styleIds).toHaveLength(48);
    expect(styleIds).not.toContain('tripel');
  });
});
