const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(
  ' ',
);
const NUMBER_WORD = new RegExp(`\\b(${NUMBER_WORDS.join('|')})\\b`, 'g');
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const TENS_WORD = new RegExp(
  `\\b(${TENS_WORDS.join('|')})(?:[ -](${NUMBER_WORDS.slice(1, 10).join('|')}))?\\b`,
  'g',
);

/** Rewrites spoken numbers as digits: "four and a half" as 4.5, "in the fours" as a range. */
export function normalizeNumbers(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/(?<=[\d%]|percent)-(and|or)-/g, ' $1 ')
    .replace(/(?<=[\d%]|percent)-(?=plus|max|min)/g, ' ')
    .replace(/single[- ](?:digits?|figures?)/g, 'under 10')
    .replace(/double[- ](?:digits?|figures)/g, '9.5% or more')
    .replace(TENS_WORD, (_match, tens: string, units: string = 'zero') =>
      String(20 + 10 * TENS_WORDS.indexOf(tens) + NUMBER_WORDS.indexOf(units)),
    )
    .replace(/(?<=\bibus? )in the teens/g, '10-19')
    .replace(/(?<=\bibus? )in the ([2-9])0s/g, (_match, tens: string) => `${tens}0-${tens}9`)
    .replace(
      /\b(three|four|five|six|seven|eight|nine)e?s\b/g,
      (_match, word: string) => `${NUMBER_WORDS.indexOf(word)}s`,
    )
    .replace(NUMBER_WORD, (word, _group, index: number, whole: string) => {
      // "one" and "zero" are far more often a pronoun and a negation than a quantity.
      const value = NUMBER_WORDS.indexOf(word);
      return value > 2 || whole.startsWith(' per', index + word.length) ? String(value) : word;
    })
    .replace(/(\d)(?:,| point )(\d)(?!\d)/g, '$1.$2')
    .replace(/(\d)(?: and a half| ?½)/g, '$1.5')
    .replace(/\b([3-9]) and (?:change|a bit)(?=$|[,.]| ?%| percent)/g, '$1-$1.99%')
    .replace(/\b(?:in the|low|mid|high)(?: low| mid| high)?[ -]([3-9])s\b/g, '$1-$1.99%')
    .replace(/\b(?:start|begin)(?:s|n?ing)? with an? ([3-9])(?![\d%]|\.\d| ?per)/g, '$1-$1.99%')
    .replace(/\b([3-9])[ -]point[ -]something\b(?! ?(?:%|per|abv))/g, '$1-$1.99%')
    .replace(/\b([3-9])(?:[ -]point)?[ .-](?:something|x)\b(?= ?(?:%|per|abv))/g, '$1-$1.99');
}
