import * as fc from 'fast-check';

import { countCodePoints, foldText, truncateCodePoints } from '@/data/text';

test.each([
  ["Bell's", 'bells'],
  ['Bell’s', 'bells'],
  ['Nøgne Ø', 'nogne o'],
  ['KÖLSCH', 'koelsch'],
  ['Weißbier', 'weissbier'],
  ['Märzen', 'maerzen'],
  ['Łomża', 'lomza'],
  ['  St.-Feuillien ', 'st feuillien'],
])('"%s" folds to the same key as "%s"', (text, typedText) => {
  expect(foldText(text)).toBe(foldText(typedText));
});

test('folding keeps emoji and non-Latin letters searchable', () => {
  expect(foldText('Жигули 🍫')).toBe('жигули 🍫');
});

test('an astral character counts as one code point', () => {
  expect(countCodePoints('a🍺')).toBe(2);
});

test('truncation keeps the first maxLength code points whole', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(12), (text, maxLength) => {
      expect([...truncateCodePoints(text, maxLength)]).toEqual([...text].slice(0, maxLength));
    }),
    { seed: 1 },
  );
});
