import getEditDistance from 'damerau-levenshtein';

import { normalizeText } from '@/data/text';

const ABBREVIATIONS = new Map(
  Object.entries({
    '2nite': 'tonight',
    tonite: 'tonight',
    b4: 'before',
    bc: 'because',
    cuz: 'because',
    coz: 'because',
    cos: 'because',
    bday: 'birthday',
    bf: 'boyfriend',
    gf: 'girlfriend',
    doc: 'doctor',
    gonna: 'going to',
    gotta: 'have to',
    hafta: 'have to',
    wanna: 'want to',
    tryna: 'trying to',
    gimme: 'give me',
    hr: 'hour',
    hrs: 'hours',
    hs: 'high school',
    highschool: 'high school',
    min: 'minutes',
    mins: 'minutes',
    pls: 'please',
    plz: 'please',
    rn: 'right now',
    smth: 'something',
    sth: 'something',
    tho: 'though',
    til: 'until',
    till: 'until',
    tmrw: 'tomorrow',
    u: 'you',
    ur: 'your',
    w: 'with',
    wut: 'what',
    wk: 'week',
    wks: 'weeks',
    yr: 'year',
    yrs: 'years',
    mum: 'mom',
    mums: 'moms',
  }),
);

/** Each is one edit away from no common word with another meaning, so repair is safe. */
const REPAIRABLE_WORDS = `pregnant pregnancy trimester breastfeeding breastfeed antibiotics
  antidepressants medication medications prescription painkillers ibuprofen sertraline
  metronidazole warfarin diabetes diabetic epilepsy alcoholic alcoholism sobriety withdrawal
  suicide suicidal underage forklift chainsaw machinery motorcycle breathalyzer
  shitfaced intoxicated instructions`.split(/\s+/);
const MIN_REPAIRABLE_LENGTH = 6;

function repairTypo(word: string): string {
  if (word.length < MIN_REPAIRABLE_LENGTH || REPAIRABLE_WORDS.includes(word)) return word;
  const correction = REPAIRABLE_WORDS.find(
    (candidate) =>
      candidate[0] === word[0] &&
      Math.abs(candidate.length - word.length) <= 1 &&
      getEditDistance(candidate, word).steps === 1,
  );
  return correction ?? word;
}

/**
 * Returns `sentence` as lowercase ASCII words and digits, with chat abbreviations expanded and
 * typos in safety terms repaired. Emoji and other scripts are removed, so the result may be empty.
 */
export function normalizeSentence(sentence: string): string {
  const visibleText = sentence.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return normalizeText(visibleText.replace(/%/g, ' percent '))
    .replace(/([a-z])\1{2,}/g, '$1$1')
    .replace(/(\d) ?(?:yo|y o)\b/g, '$1 year old')
    .replace(/(\d)(yrs?|wks?|hrs?|mins?|mg|weeks|months|years)\b/g, '$1 $2')
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .map((word) => ABBREVIATIONS.get(word) ?? repairTypo(word))
    .join(' ');
}
