import type { Metric } from '@/data/styleMetrics';

import { normalizeNumbers } from './numerals';
import type { NumericLimit } from './types';

const NUMBER = String.raw`\d{1,3}(?:\.\d{1,2})?`;
const UNIT = String.raw`(?:%|(?:percent|per cent|pct|abv|ibus?|srm)\b)`;
const QUANTITY = new RegExp(
  String.raw`(?<![\w.$£€])(${NUMBER})(?: ?${UNIT}? ?(?:-|–|to|and|or) ?(${NUMBER}))?(?!\d)(?: ?-?ish)?( ?\+)?(?: ?(${UNIT}))?(?: (?:abv|alcohol))?`,
  'g',
);

const CONTEXT_LENGTH = 48;
const APPROXIMATION = '(?: (?:about|around|like|say|roughly|maybe|a|the|of|is|at))* ?$';
const BELOW = new RegExp(
  `(?:\\b(?:under|below|beneath|shy of|short of|inside|(?:this|right|low|safe) side of|sub-?|(?:less|lower|weaker|lighter|fewer) th[ae]n|south of)|<)${APPROXIMATION}`,
);
const ABOVE = new RegExp(
  `(?:\\b(?:over|above|past|beyond|top(?:ping)?|cross(?:ing)?|break(?:ing)?|in excess of|exceed(?:s|ing)?|(?:more|higher|stronger|greater|bigger|heavier) th[ae]n|north of)|>)${APPROXIMATION}`,
);
const AT_MOST = new RegExp(
  `(?:\\b(?:max(?:imum)?|at most|up to|cap(?:ped)?(?: it)?|limit|ceiling|within|(?:tops?|taps?|max(?:es)?) out|stop|stops|draw the line|cut ?offs?|at or (?:below|under)|as high as|(?:limit|max|cap)(?: [a-z]+){1,4} is|only (?:handle|manage|allows?))(?: abv| ibus?)?:?|<=|≤)${APPROXIMATION}`,
);
const AT_LEAST = new RegExp(
  `(?:\\b(?:min(?:imum)?|at ?least|upwards?|starting|floor|to clear|clears|at or (?:above|over))(?: abv| ibus?)?:?|>=|≥)${APPROXIMATION}`,
);
const AT_MOST_SUFFIX =
  /^,? ?(?:tops|max(?:imum)?|at (?:the )?(?:very )?most|(?:or|and) (?:less|under|below|lower|weaker|lighter|fewer|south|down|(?:no|not a \w+) (?:more|higher|stronger|over))|(?:\w+ ){0,3}not (?:above|over|more|higher)(?= ?$|[,.])|at (?:a push|the outside)|is (?:plenty|the most|the highest|the strongest|(?:my|the) (?:hard )?(?:stop|line|cut ?off|top)|where i (?:stop|draw|tap)|as (?:high|strong|far) as)|(?:is )?(?:my |the )?(?:absolute |upper |hard )?(?:limit|ceiling|cap|max))\b/;
const AT_LEAST_SUFFIX =
  /^ ?(?:\+|(?:plus|min(?:imum)?|at (?:the |a )?(?:very |bare )?(?:least|minimum)|(?:or|and) (?:more|over|above|higher|stronger|bigger|better|greater|beyond|north|up(?:wards?)?)|upwards|(?:is )?(?:my |the )?(?:floor|minimum|starting point)|or (?:dont bother|nothing|go home|bust))\b)/;
const COMPLAINTS = [
  '(?:is|are|was|gets|would be) (?:way |just |a bit )?(?:too \\w+|out|a no|off (?:limits|the table)|not for me|pointless|water)',
  '(?:will |would |just )?(?:knock|wreck|floor|ruin|flatten|kill|destroy|put|give|make|leave)s? me',
  'goes (?:straight )?to my head',
  '(?:is|are) (?:a |already |really )?(?:dealbreaker|hard no|no go|beyond me|pushing it|overkill)',
  'and im (?:done|out|asleep|gone|on the floor|under the table|useless|wrecked|toast|finished)',
  '(?:then |just )?(?:forget it|dont bother|no thanks|count me out|im out|im not interested|ill pass|i pass|i dont want|i wont|i cant)',
];
const EXCESS_SUFFIX = new RegExp(`^ (?:${COMPLAINTS.join('|')})\\b(?! happy)`);
/** A complaint later in the sentence, as in "the last one was 9% and way too much". */
const LATER_COMPLAINT =
  /^[^.!?\d]*\b(?:too (?:much|strong|heavy|boozy|high|big|bitter)|never again|regret|mistake|(?:knocked|wrecked|floored|flattened|killed|destroyed) me)/;
const NEGATIVE_WORD = String.raw`\b(?:no|not|nothing|never|none|without|avoid|dont|doesnt|cant|cannot|wont|isnt|arent|aint|shouldnt|mustnt|wouldnt|couldnt|nowt|neither|nor|hate|skip|refuse)`;
const NEGATION = new RegExp(String.raw`${NEGATIVE_WORD}(?: (?!but\b|and\b|too\b)[a-z]+){0,5} $`);
/** Unlike `NEGATION`, this excludes "no sours under 5%", where the negation has its own object. */
const DIRECT_NEGATION = new RegExp(
  `${NEGATIVE_WORD}(?: (?:want|need|like|go|going|be|drop|dip|drink|do|bother|waste|give|show|suggest|offer|bring|recommend|pour|touch|interested|point|even|really|me|us|my|time|with|in|on|to|it|a|any|anything|stuff|beers?|thats))* $`,
);
const REJECTED_QUANTITY =
  /\b(?:no|not|nothing|none of|without|avoid|(?:dont|cant) (?:want|need|do|handle)|(?:sick|tired) of)(?: (?:an?|the|those|these|some|any|another|more|being|anything|in|at|thats?|reach(?:es|ing)|hit(?:s|ting)|touch(?:es|ing)))* $/;
const GENERIC_SUBJECT =
  /(?:^|[.,!?;] |\b(?:but|and|because|as) )(?:anything|everything|beers?|stuff|much)(?: much| thats)? $/;
const APPROVAL =
  /^(?! (?:\w+ )?(?:not|isnt|no)\b)(?: \w+){0,2} (?:fine|good|great|ok|okay|perfect|ideal|welcome|works|do|goes|suits|happy|fair game|have|got|recommend|tap|list)\b/;
const METRIC_NAME = /\b(?:abv|alcohol|strength|ibus?|bitterness|srm)\b/g;
const PHRASE_END =
  /^(?: ?$| ?[,.!?;)]| (?:please|pls|plz|and|but|with|for|that|if|tho|though|tonight|today|thanks|thx|not?|nothing|nor|so|i|im|ive|as|because|cos|cuz|since|ideally|preferably|something|anything|this|ok|okay|is|would|on me|range|mark)\b)/;
const HEDGE =
  /~|\d ?%?-?ish\b|\b(?:about|around|roughly|near|close to|approx\w*|ish|or so|thereabouts|give or take)\b/;
const NOT_A_STRENGTH =
  /^ (?:dark|cocoa|cacao|chocolate|sure|off|milk|fat|battery|chance|raise|tip)\b/;

const MAX_ABV = 20;
const MIN_FLOOR_ABV = 7;
/** Keeps "under 5%" from admitting a style whose midpoint is exactly 5. */
const STRICT_MARGIN = 0.01;
const TOLERANCES: Record<Metric, number> = { abv: 0.5, ibu: 8, srm: 4 };

type Bounds = Omit<NumericLimit, 'metric'>;

/** `isApproximate` marks a number that came without a comparison, such as "around 6%". */
type StatedLimit = NumericLimit & { isApproximate?: boolean };

function readBounds(value: number, before: string, after: string): Bounds | undefined {
  const atMost = { min: 0, max: value };
  const atLeast = { min: value, max: Infinity };
  const under = { min: 0, max: value - STRICT_MARGIN };
  if (EXCESS_SUFFIX.test(after.replace(AT_LEAST_SUFFIX, '')))
    return BELOW.test(before) ? atLeast : under;
  if (AT_MOST.test(before)) return atMost;
  if (AT_LEAST.test(before)) return atLeast;

  const below = BELOW.exec(before);
  if (below) return DIRECT_NEGATION.test(before.slice(0, below.index)) ? atLeast : under;
  const above = ABOVE.exec(before);
  if (above) {
    const subject = before.slice(0, above.index);
    // Whatever "anything over 6%" is said to do, it is a complaint unless it is plainly approved.
    const isComplaint =
      GENERIC_SUBJECT.test(subject) &&
      !PHRASE_END.test(after.replace(/^ (?:is|would)\b/, '')) &&
      !APPROVAL.test(after);
    const isNegated = isComplaint || NEGATION.test(subject);
    return isNegated ? atMost : { min: value + STRICT_MARGIN, max: Infinity };
  }
  if (AT_LEAST_SUFFIX.test(after)) return REJECTED_QUANTITY.test(before) ? under : atLeast;
  return AT_MOST_SUFFIX.test(after) ? atMost : undefined;
}

/**
 * A strength whose comparison was not understood may still be a limit. People name a low one as a
 * ceiling and a high one as a floor, so the range extends to the safe side only.
 */
function guessStrengthBounds(abv: number): Bounds {
  const width = 2 * TOLERANCES.abv;
  return abv < MIN_FLOOR_ABV
    ? { min: Math.max(0, abv - width), max: abv }
    : { min: abv, max: abv + width };
}

function getMetric(name = ''): Metric {
  if (/ibu|bitter/.test(name)) return 'ibu';
  return name === 'srm' ? 'srm' : 'abv';
}

function readLimit(quantity: RegExpExecArray, text: string): StatedLimit | undefined {
  const [matched, first, second, plusSign = '', unit] = quantity;
  const end = quantity.index + matched.length;
  const before = text.slice(Math.max(0, quantity.index - CONTEXT_LENGTH), quantity.index);
  const after = plusSign + text.slice(end, end + CONTEXT_LENGTH);
  const metricName =
    unit ??
    before
      .slice(-CONTEXT_LENGTH / 2)
      .match(METRIC_NAME)
      ?.at(-1);
  const metric = getMetric(metricName);
  const min = Math.min(Number(first), Number(second ?? first));
  const max = Math.max(Number(first), Number(second ?? first));
  if (metric === 'abv' && max > MAX_ABV) return undefined;

  // A number without a unit is a limit only where no noun follows it, unlike "under 5 dollars".
  const endsPhrase = [PHRASE_END, AT_MOST_SUFFIX, AT_LEAST_SUFFIX].some((end) => end.test(after));
  if (!unit && (!endsPhrase || max < 3 || (!metricName && max > 12))) return undefined;

  if (!metricName && /\b(?:over|stops?|starting) at $/.test(before)) return undefined;

  const bounds = readBounds(max, before, after);
  if (second) {
    if (bounds) return { metric, min: Math.min(min, bounds.min), max: bounds.max };
    return metricName ||
      /(?:between|anything from|anywhere from) $/.test(before) ||
      after.startsWith(' range')
      ? { metric, min, max }
      : undefined;
  }
  if (bounds) return { metric, ...bounds };
  if (!metricName || NOT_A_STRENGTH.test(after)) return undefined;
  const tolerance = TOLERANCES[metric];
  if (LATER_COMPLAINT.test(after) || REJECTED_QUANTITY.test(before))
    return { metric, min: 0, max: max - 2 * tolerance, isApproximate: true };
  const isHedged = HEDGE.test(before.slice(-CONTEXT_LENGTH / 3) + matched + after);
  const range =
    metric === 'abv' && !isHedged
      ? guessStrengthBounds(max)
      : { min: Math.max(0, max - tolerance), max: max + tolerance };
  return { metric, ...range, isApproximate: true };
}

/** In "I usually drink 8% but tonight 5% tops", the first number is only background. */
function removeBackground(limits: readonly StatedLimit[]): NumericLimit[] {
  const boundedMetrics = new Set(
    limits.flatMap((limit) => (limit.isApproximate ? [] : limit.metric)),
  );
  return limits.flatMap(({ isApproximate, ...limit }) =>
    isApproximate && boundedMetrics.has(limit.metric) ? [] : limit,
  );
}

/** Drops the comparison that ends `text`, so that its "no" or "less" applies to nothing else. */
function removeComparison(text: string): string {
  const comparison = BELOW.exec(text) ?? ABOVE.exec(text) ?? AT_LEAST.exec(text);
  return comparison
    ? text.slice(0, comparison.index).replace(/\bbitterness (?:no |not )?$/, '')
    : text;
}

/** Returns the limits in `text`, such as "4.5% tops", and the text that remains without them. */
export function extractNumericLimits(text: string): { limits: NumericLimit[]; remainder: string } {
  const normalized = normalizeNumbers(text);
  const limits: StatedLimit[] = [];
  let remainder = '';
  let offset = 0;
  for (const quantity of normalized.matchAll(QUANTITY)) {
    const limit = readLimit(quantity, normalized);
    if (!limit) continue;
    limits.push(limit);
    // The placeholder gives a preceding "don't want" an object.
    remainder += `${removeComparison(normalized.slice(offset, quantity.index))} number,`;
    offset = quantity.index + quantity[0].length;
    const after = normalized.slice(offset, offset + CONTEXT_LENGTH);
    const suffix =
      AT_MOST_SUFFIX.exec(after) ?? AT_LEAST_SUFFIX.exec(after) ?? EXCESS_SUFFIX.exec(after);
    offset += suffix?.[0].length ?? 0;
  }
  return {
    limits: removeBackground(limits),
    remainder: limits.length > 0 ? remainder + normalized.slice(offset) : text,
  };
}
