import * as fc from 'fast-check';

import { getSrmColor, getStyleColorRange } from '@/data/beerColor';
import { getStyle } from '@/data/catalog';

function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16));
}

function getBrightness(color) {
  return parseChannels(color).reduce((sum, channel) => sum + channel);
}

test.each([
  [1, '#FBEFA8'],
  [10, '#C8700A'],
  [40, '#140806'],
])('SRM %d returns the table color %s', (srm, expected) => {
  expect(getSrmColor(srm)).toBe(expected);
});

test('an SRM between two stops is interpolated', () => {
  expect(getSrmColor(9)).toBe('#D17D0B');
});

test('an SRM outside the table is clamped', () => {
  expect([getSrmColor(0), getSrmColor(80)]).toEqual([getSrmColor(1), getSrmColor(40)]);
});

test('a higher SRM is never brighter', () => {
  const srmArbitrary = fc.double({ min: 0, max: 50, noNaN: true });
  fc.assert(
    fc.property(srmArbitrary, srmArbitrary, (srm, increase) => {
      expect(getBrightness(getSrmColor(srm + increase))).toBeLessThanOrEqual(
        getBrightness(getSrmColor(srm)),
      );
    }),
    { seed: 1 },
  );
});

test("a style's range runs from its minimum SRM to its maximum", () => {
  expect(getStyleColorRange(getStyle('dubbel'))).toEqual(['#C8700A', '#88380C']);
});

test('Fruit Lambic is red despite its golden SRM', () => {
  for (const color of getStyleColorRange(getStyle('fruit-lambic'))) {
    const [red, green] = parseChannels(color);
    expect(red).toBeGreaterThan(green * 3);
  }
});
