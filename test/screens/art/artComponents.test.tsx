import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { LinearGradient, Path, Text } from 'react-native-svg';

import { BrandMark } from '@/components/art/BrandMark';
import { drawIllustration } from '@/components/art/drawIllustration';
import { FamilyStamp } from '@/components/art/FamilyStamp';
import { GlassIcon } from '@/components/art/GlassIcon';
import { Illustration } from '@/components/art/Illustration';
import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { PALETTES } from '@/constants/palette';
import { FAMILIES } from '@/content/families';
import { getStyle } from '@/data/catalog';
import { ColorSchemeContext } from '@/hooks/useTheme';

const DUBBEL = getStyle('dubbel');
const DATE_LABEL = '12 DEC 2026';

function createThumbnail(beerStyle) {
  return <StyleThumbnail beerStyle={beerStyle} width={64} height={84} />;
}

function getImageSource() {
  return screen.UNSAFE_getByType(Image).props.source;
}

function getAllProps(componentType) {
  return screen.UNSAFE_getAllByType(componentType).map((element) => element.props);
}

test.each([
  ['StyleThumbnail', createThumbnail(DUBBEL)],
  ['GlassIcon', <GlassIcon key="icon" beerStyle={DUBBEL} size={36} />],
  [
    'Illustration',
    <Illustration key="picture" imageKey="pairing-cheese" style={{ height: 195 }} />,
  ],
  ['FamilyStamp', <FamilyStamp key="stamp" familyId="ipa" size={105} dateLabel={null} />],
  ['BrandMark', <BrandMark key="mark" size={48} color="#16423C" />],
])('%s is hidden from screen readers', (_name, element) => {
  render(element);
  expect(isHiddenFromAccessibility(screen.root)).toBe(true);
});

test.each(['light', 'dark'])(
  'an illustration shows its %s markup as a base64 data URI',
  (scheme) => {
    render(
      <ColorSchemeContext value={scheme}>
        <Illustration imageKey="dubbel" style={{ height: 195 }} />
      </ColorSchemeContext>,
    );
    const [header, payload] = getImageSource().uri.split(',');
    expect(header).toBe('data:image/svg+xml;base64');
    expect(atob(payload)).toBe(drawIllustration('dubbel', scheme));
  },
);

test('a recycled thumbnail changes its source with its style', () => {
  render(createThumbnail(DUBBEL));
  const firstSource = getImageSource();
  screen.rerender(createThumbnail(undefined));
  expect(getImageSource().uri).not.toBe(firstSource.uri);
});

test('thumbnails of one style share a cached source', () => {
  render(createThumbnail(DUBBEL));
  const firstSource = getImageSource();
  render(createThumbnail(DUBBEL));
  expect(getImageSource()).toBe(firstSource);
});

test('two glass icons share no gradient id', () => {
  render(
    <>
      <GlassIcon beerStyle={DUBBEL} size={36} />
      <GlassIcon beerStyle={getStyle('gose')} size={36} />
    </>,
  );
  const gradientIds = getAllProps(LinearGradient).map(({ id }) => id);
  expect(new Set(gradientIds).size).toBe(gradientIds.length);
});

describe.each(FAMILIES)('the $name stamp', ({ id, name, colorHex }) => {
  test("shows its date in the family's ink when earned", () => {
    render(<FamilyStamp familyId={id} size={105} dateLabel={DATE_LABEL} />);
    expect(getAllProps(Text)).toContainEqual(
      expect.objectContaining({ children: [DATE_LABEL], fill: colorHex }),
    );
  });

  test('shows the family name in muted text when locked', () => {
    render(<FamilyStamp familyId={id} size={105} dateLabel={null} />);
    const mutedText = getAllProps(Text)
      .filter(({ fill }) => fill === PALETTES.light.textMuted)
      .flatMap(({ children }) => children)
      .join('');
    expect(mutedText.replaceAll(' ', '')).toBe(name.toUpperCase().replaceAll(' ', ''));
  });

  test("uses none of the family's ink when locked", () => {
    render(<FamilyStamp familyId={id} size={105} dateLabel={null} />);
    expect(getAllProps(Path).flatMap(({ fill, stroke }) => [fill, stroke])).not.toContain(colorHex);
  });
});
