import { getMetricMidpoint } from '@/data/styleMetrics';

const hasTag = (style, ...tags) => tags.some((tag) => style.flavorTags.includes(tag));
const getAbv = (style) => getMetricMidpoint(style, 'abv');
const getSrm = (style) => getMetricMidpoint(style, 'srm');

/** Words that assert something about a beer, with the catalog fact that makes each true. */
const CLAIMS = [
  [/\broast/, ({ traits }) => traits.roast >= 2],
  [/\bbitter(ness)?\b/, ({ traits }) => traits.bitterness >= 3],
  [/\b(tart|tartness|sour|sourness|acidity)\b/, ({ traits }) => traits.sourness >= 3],
  [/\bsweet(ness)?\b/, ({ traits }) => traits.sweetness >= 2],
  [/smok[ey]/, ({ traits }) => traits.smoke >= 3],
  [/\b(funk|funky|barnyard)\b/, ({ traits }) => traits.funk >= 2],
  [/\b(bubbles|sparkl\w+|fizzy|carbonation)\b/, ({ traits }) => traits.carbonation >= 4],
  [/\b(hoppy|hop aroma|hop flavor|fragrant hops)\b/, ({ traits }) => traits.hopAroma >= 3],
  [/\b(malty|deep malt)\b/, ({ traits }) => traits.malt >= 3],
  [/\b(fruity|fruitiness)\b/, ({ traits }) => traits.fruit >= 3],
  [/\bspic[ey]\b/, ({ traits }) => traits.spice >= 2],
  [/\bdry\b/, ({ traits }) => traits.sweetness <= 2],
  [/\bcrisp/, (style) => hasTag(style, 'crisp')],
  [/\b(citrus|lemon|grapefruit|orange)/, (style) => hasTag(style, 'citrus')],
  [/\b(tropical|passion fruit)/, (style) => hasTag(style, 'tropical')],
  [/\b(pine|piney|resin)\b/, (style) => hasTag(style, 'pine')],
  [/\b(chocolate|cocoa)/, (style) => hasTag(style, 'chocolate')],
  [/\b(coffee|espresso|mocha)/, (style) => hasTag(style, 'coffee')],
  [/\b(caramel|toffee)/, (style) => hasTag(style, 'caramel')],
  [/\btoast/, (style) => hasTag(style, 'toast', 'biscuit')],
  [/\b(nuts|nutty|nuttiness|hazelnut)\b/, (style) => hasTag(style, 'nutty')],
  [/\bhoney/, (style) => hasTag(style, 'honey')],
  [/\bbanana/, (style) => hasTag(style, 'banana')],
  [/\bclove/, (style) => hasTag(style, 'clove')],
  [/\bpepper/, (style) => hasTag(style, 'pepper')],
  [/\bcoriander/, (style) => hasTag(style, 'coriander')],
  [/\b(floral|flower)/, (style) => hasTag(style, 'floral')],
  [/\bearth(y|iness)/, (style) => hasTag(style, 'earthy', 'funk')],
  [/\boaky?\b/, (style) => hasTag(style, 'oak')],
  [/\b(dark fruit|dried fruit|raisin|fig|prune|plum)/, (style) => hasTag(style, 'dark-fruit')],
  [/\b(red fruit|berr|cherr|raspberr)/, (style) => hasTag(style, 'red-berry')],
  [/\b(pear|orchard fruit|apple)\b/, (style) => hasTag(style, 'orchard-fruit')],
  [/\b(warmth|warming|strong|stronger)\b/, (style) => getAbv(style) >= 6.5],
  [
    /\b(low in alcohol|modest in strength|modest strength|light)\b/,
    (style) => getAbv(style) <= 6.5,
  ],
  [/\b(pale|golden)\b/, (style) => getSrm(style) < 8],
  [/\bdark\b(?! fruit| barley)/, (style) => getSrm(style) >= 16],
];

/** Wording that denies a quality, or gives it to the dish and not to the beer. */
const NON_CLAIMS = [
  /\b(no|without|hardly any|too little|never|nothing|stops short of)\b[^,.;]*/g,
  /\b\w+( side)? (of|in|on) the \{subject\}/g,
  /\{\w+\}/g,
];

/** Returns the words of `phrasing` that the catalog does not support for `style`. */
export function findFalseClaims(phrasing, style) {
  const text = NON_CLAIMS.reduce(
    (rest, pattern) => rest.replace(pattern, ''),
    phrasing.toLowerCase(),
  );
  return CLAIMS.filter(([pattern, isTrueOf]) => pattern.test(text) && !isTrueOf(style)).map(
    ([pattern]) => `${style.id}: "${pattern.exec(text)[0]}" in "${phrasing}"`,
  );
}
