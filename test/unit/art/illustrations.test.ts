import { drawIllustration } from '@/components/art/drawIllustration';
import { drawGlassDocument } from '@/components/art/glass/drawGlass';
import { getPour } from '@/components/art/glass/pour';
import { DISHES } from '@/components/art/pairings/dishes';
import { LANDMARKS, STYLE_SCENES } from '@/components/art/scenes/styleScenes';
import { STYLE_IDS } from '@/content/styleIds';
import { STYLES } from '@/content/styles';
import { getStyle } from '@/data/catalog';

const IMAGE_KEYS = [...STYLE_IDS, ...Object.keys(DISHES)];
const PATH_ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7, z: 0 };

function findUniqueMatches(documents, pattern) {
  const matches = documents.flatMap((markup) => [...markup.matchAll(pattern)]);
  return [...new Set(matches.map((match) => match[1]))].sort();
}

function isValidPathCommand(command) {
  const expectedCount = PATH_ARGUMENT_COUNTS[command[0].toLowerCase()];
  const actualCount = command.match(/\d+(\.\d+)?/g)?.length ?? 0;
  return expectedCount === 0
    ? actualCount === 0
    : actualCount > 0 && actualCount % expectedCount === 0;
}

describe.each(['light', 'dark'])('in the %s scheme', (scheme) => {
  const illustrations = IMAGE_KEYS.map((imageKey) => drawIllustration(imageKey, scheme));
  const thumbnails = [...STYLES, undefined].map((style) =>
    drawGlassDocument(style, 88, 124, { scheme, outlineWidth: 1 }),
  );
  const documents = [...illustrations, ...thumbnails];

  test('the 50 styles and 12 pairings each draw a different picture', () => {
    expect(new Set(illustrations).size).toBe(62);
  });

  test('every illustration is 2:1', () => {
    expect(findUniqueMatches(illustrations, /viewBox="(.*?)"/g)).toEqual(['0 0 400 200']);
  });

  test('markup keeps to the portable SVG elements', () => {
    expect(findUniqueMatches(documents, /<(\w+)/g)).toEqual([
      'clipPath',
      'defs',
      'g',
      'linearGradient',
      'path',
      'stop',
      'svg',
    ]);
  });

  test('every paint is #RRGGBB, a gradient or none', () => {
    const paints = findUniqueMatches(documents, / (?:fill|stroke|stop-color)="(.*?)"/g);
    expect(paints.filter((paint) => !/^(#[0-9A-F]{6}|url\(#\w+\)|none)$/.test(paint))).toEqual([]);
  });

  test('every path command has a complete set of arguments', () => {
    const commands = findUniqueMatches(documents, / d="(.*?)"/g).flatMap((pathData) =>
      pathData.split(/(?=[a-z])/i),
    );
    expect(commands.filter((command) => !isValidPathCommand(command))).toEqual([]);
  });
});

test('no two styles share a pair of landmarks', () => {
  const pairs = Object.values(STYLE_SCENES).map(([, , , left, right]) =>
    [left, right].sort().join(),
  );
  expect(pairs.filter((pair, index) => pairs.indexOf(pair) !== index)).toEqual([]);
});

test('every landmark appears in a scene', () => {
  expect(Object.values(STYLE_SCENES).flat()).toEqual(
    expect.arrayContaining(Object.keys(LANDMARKS)),
  );
});

test('Hazy IPA is too opaque to show bubbles', () => {
  expect(getPour(getStyle('hazy-ipa'))).toMatchObject({ clarity: 0, bubbleCount: 0 });
});
