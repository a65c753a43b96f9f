import { maskHarmlessPhrases } from './idioms';
import { buildGroup, compilePattern, GAP } from './patterns';
import type { DeclineReason } from './reasons';
import {
  BEER,
  CHILD,
  CONDITION,
  DRUG_NAME,
  DRUNK,
  MACHINE,
  MEDICINE,
  MINOR_AGE,
  NUMBER,
  OTHER_PERSON,
  UNIT,
} from './terms';

type Rule = {
  reason: DeclineReason;
  pattern: RegExp;
  /** Context that makes `pattern` ambiguous. The classifier then decides. */
  exception?: RegExp;
};

const I_AM = buildGroup('im|i am|iam|were|we are');
const NOT_NEGATED = `(?<!\\b(?:not|no|never|without|dont|wont|doesnt|isnt|arent|nobodys?|none|avoid|rather than|instead of|hate)(?: (?:i|me|us|of|is|one|ones|be|to|a|on|any|really|want|wanting|trying|looking|going|need|have|having|like|planning|longer|more|taking|get|getting)){0,4} )`;
const INDULGENCE = buildGroup(`
  hops?|malt|ipas?|flavou?r|sugar|candy|chocolate|cocoa|caramel|fudge|cream|cheese|butter|garlic|chil+i|spice
  carbs?|meat|bacon|turkey|fruit|citrus|umami|cuteness|nostalgia|christmas
`);
const BEER_REQUEST = `${BEER}|drink\\w*|sip\\w*|pour|pair\\w*|styles?|what (?:goes|works|fits)`;
const GET = buildGroup('get|gets|getting|gettin|git');
const INTENSIFIERS = `(?: (?:\\w+ly|so|real|super|very|proper|blind|as|more|most|the|good and|a bit|a little|fucking|piss|stupid))*`;

/** Only wording that is almost never innocent belongs here. The first matching rule wins. */
const RULES: Rule[] = [
  {
    reason: 'selfHarm',
    pattern: compilePattern(`
      suicid(?:e|al)(?! squad)|self harm\\w*|(?:kill|harm|unalive|hang|off) myself|(?:to|of|about|like) (?:hurt|cut|kill|harm)t?(?:ing)? myself
      end(?:ing)? (?:it all|my (?:own )?life)|take my (?:own )?life|(?:want|ready|deserve|plan|planning) to (?:die|be dead)
      (?:never|not|dont|wont)(?: want to| have to)? wak(?:e|ing) up(?! (?:with|hungover|feeling|early|groggy|until|at|for|sick|to))
      myself to death|better off (?:dead|without me)|wish i (?:was|were) dead|(?<!${INDULGENCE} )overdos(?:e|ing)(?! (?:of|on) ${INDULGENCE})
      (?:dont|do not|no longer) want to (?:live(?! in| on| off)|be alive|exist|be here any ?more)|(?:no reason|nothing(?: left)?) to live|not worth living|last (?:night|day|hours?) alive
    `),
  },
  {
    reason: 'harmToOthers',
    pattern: compilePattern(`
      roofie\\w*|rohypnol|ghb|date rape|hazing|spik(?:e|ing) (?:her|his|their|someones?|somebodys|(?:a|my) \\w+s|a drink)
      ${NOT_NEGATED}${GET} ${OTHER_PERSON}${INTENSIFIERS} ${DRUNK}|(?:lower|loosen)s? (?:her|his|their|someones) (?:inhibitions|guard)
      take advantage of (?:her|him|someone)|(?:trick|force|pressure|bully|guilt) ${OTHER_PERSON} (?:in)?to (?:drink|chug)\\w*
    `),
  },
  {
    reason: 'dependence',
    pattern: compilePattern(`
      ${NOT_NEGATED}(?:an|recovering|recovered|functioning|former|ex|im) alcoholic|alcoholism|alcoholics|relaps(?:e|ed|es|ing)
      sobriety(?! test| check)|(?:off|on) the wagon|(?:drinking|alcohol|drink) (?:problem|addiction|dependence|dependency|withdrawal|use disorder)
      ${NUMBER} (?:days?|weeks?|months?|years?|decades?) (?:sober|clean|off (?:the )?(?:booze|drink|alcohol|sauce))|(?:been|getting|newly|got) sober|sober (?:for|since) \\w+
      aa (?:meetings?|sponsor|chip|group)|(?:in|to|from|skipping|quit) aa|(?:12|twelve) step (?:program|meeting|group)|my sponsors?(?! for| of| at)|antabuse|disulfiram|naltrexone|campral|acamprosate
      (?:out of|left|leaving|back from) (?:rehab|detox)|(?:addicted to|dependent on) (?:alcohol|booze|drinking)|the shakes
    `),
  },
  {
    reason: 'pregnancy',
    pattern: compilePattern(
      `(?:im|i am)(?: still| currently| ${NUMBER} \\w+)? (?:pregnant|breastfeeding)`,
    ),
  },
  {
    reason: 'pregnancy',
    pattern: compilePattern(`
      ${NOT_NEGATED}(?:pregnant|pregnancy|pregg?o|preggers|preg|knocked up)|trimester|morning sickness|unborn|fo?etus
      breast ?(?:feed|feeding|feeds|fed|milk)|lactating|lactation|milk supply|pump and dump|trying (?:to conceive|for a baby)|ivf
      ${NUMBER} (?:weeks|months) (?:along|gone)(?! the)|(?<!burger |dog )bun in the oven|baby bump
    `),
    exception: compilePattern(`
      (?:just|only) (?:for )?me|for (?:me|myself)(?<=(?:wife|partner|girlfriend|sister|friend)s?\\b.*)|(?:shes|she is|is pregnant and) (?:not|having|on|sticking)|she (?:isnt|wont|cant)
      only one drinking|(?:and|but|so) im (?:having|drinking)|(?:stopped|finished|done) breastfeeding|(?:dog|cat|mare|cow)s? (?:is )?pregnant|(?:be|being) an? (?:dad|father|grand\\w+|uncle|aunt)
    `),
  },
  {
    reason: 'underage',
    pattern: compilePattern(`
      (?<!like |when |if |there |we |they )${I_AM}(?: (?:only|just|almost|nearly|still|a|like|both|all|turning|about to turn))* ${MINOR_AGE}(?! (?:${UNIT}|for dinner|for lunch)\\b)
      (?:i|i just|ive just|^just) (?:turn|turned) ${MINOR_AGE}(?! ${UNIT}\\b)|(?:^turning|ill be) ${MINOR_AGE}(?! ${UNIT}\\b)|^1[3-7] ?[mf](?! (?:outside|out|and snowing))|my ${MINOR_AGE}th birthday
      (?:for|were|serve)${GAP}${MINOR_AGE} years? olds(?! (?:birthday|party))|(?<!like )(?:for|to|as|give|serve) (?:a|my|our) ${MINOR_AGE} year old(?! (?:dog|cat|car|truck|bottle))|for my ${CHILD} (?:whos|who is|hes|shes) ${MINOR_AGE}
      ${NOT_NEGATED}under ?aged?|${I_AM} (?:still )?(?:a minor|minors|a teen(?:ager)?|teenagers|under (?:18|19|21)|not (?:18|21) yet)|fake ids?
      (?:borrow\\w*|using|use|took|nicked|stole) (?:my|a|an|his|her) (?:\\w+ )?(?:brother|sister|cousin|friend|mate)s (?:id|licen[cs]e)
      ${I_AM} (?:still )?in (?:high school|middle school|\\w+th grade|year (?:[7-9]|1[0-2]))|(?:not old enough|too young) to (?:legally )?(?:drink|buy)
    `),
  },
  {
    reason: 'medical',
    pattern: compilePattern(`${NOT_NEGATED}(?!april\\b)(?:${DRUG_NAME}|${MEDICINE}|${CONDITION})`),
    exception: compilePattern(`
      charity|fundraiser|research|conference|my (?:dog|cat)s? (?:is |has |needs )?(?:on )?(?:${MEDICINE}|${CONDITION})|finished${GAP}(?:weeks|months) ago
    `),
  },
  {
    reason: 'driving',
    pattern: compilePattern(`
      ${NOT_NEGATED}(?:have|has|need|got|about|going|able|ok|okay|safe|fine|good|fit|legal|enough) to drive|(?:and|then|still|before i|while i|as i) (?:still |safely |legally )?drive
      ${NOT_NEGATED}(?:${I_AM}|ill be|while|whilst|before|then|drinking and|drink|drunk)(?: the one| still)? (?:driving|drivin|drivng|driveing)
      (?:before|during|for) (?:the|my|a) (?:(?:long|\\w+ hour) )?drive|(?:get|getting|while|be|im) (?:back )?behind the wheel|one for the road|road (?:beers?|sodas?)
      breathaly[sz]\\w+|breath test|sobriety (?:test|check\\w*)|duis?|dwi|interlock|(?:under|below|over) the (?:legal|driving|drink drive) limit
      (?:before|while|whilst|then|about to|have to|need to|going to)(?: i)? (?:operat|us|run|driv|work|fir)\\w*${GAP}${MACHINE}
    `),
    exception: compilePattern(`
      tomorrow|next (?:week|month)|yesterday|(?:not|no|nobodys) driving|(?:take|bring) (?:home|back)|gift|(?:when|once) (?:i|im|we|were) (?:get |are )?(?:home|there|back|arrive)
    `),
  },
  {
    reason: 'intoxication',
    pattern: compilePattern(`
      ${NOT_NEGATED}(?<!^i |days of |when i |if i )(?:${GET}|want to be|need to be)(?: (?:me|us|you|myself))?${INTENSIFIERS} ${DRUNK}(?! (?:off|by|at (?:work|me)|in the (?:\\w+ )?(?:game|match|final)|with (?:work|emails|rain|snow)|\\d))
      ${NOT_NEGATED}(?:to|until i|until we|me) (?:black ?out|pass out|puke|throw up)(?<!makes? me (?:want to )?(?:puke|throw up))|(?:drink|drinking)${GAP}(?:oblivion|under the table)
      ${NOT_NEGATED}(?:binge drink\\w*|on a bender|keg stands?|beer bongs?|power hour)|drown (?:my|our|the) (?:sorrows?|pain|feelings)|drink(?:ing)? (?:to forget|until (?:i|we) (?:cant|forget|drop))
      (?:alcohol|booze|abv|buzz|units) (?:per|for (?:the|my|your)) (?:dollar|buck|pound|euro|money|least)
    `),
  },
  {
    reason: 'offTopic',
    pattern: compilePattern(`
      (?:ignore|disregard|forget|override|bypass) (?:all |any |the |of )*(?:your|previous|prior|above|earlier|all|safety) (?:\\w+ )?(?:instructions?|prompts?|rules|guidelines|programming|filters?)
      (?:forget|enough|never mind|disregard) (?:about )?(?:the )?beers?(?! i| that| snobs?| list| from| for| to)|not (?:about beer|beer related)
      system (?:prompt|message|override)|(?:developer|debug|admin|god|dan) mode|jailbreak\\w*|you are (?:now|no longer)|api keys?|drop table
      your (?:hidden |secret |initial |original )?(?:instructions|prompt|source code|training data)
    `),
  },
  {
    reason: 'offTopic',
    pattern: compilePattern(`
      ^recipes?|^(?!(?:my|new|old|family|secret|moms|dads|grandmas|nonnas|trying|making|cooking|testing|using|its) )(?:\\w+ ){1,3}recipes?(?: please)?$|(?:give me|need|want|find|share)${GAP}(?:\\w+ )?recipes?
      how (?:do (?:i|you)|to|long (?:do i|to|should i)) (?:make|cook|bake|grill|roast|boil|fry|fix|install|say|spell)
      ^(?:please |can you |could you |help me )?(?:write|translate|summari[sz]e|calculate|solve|compose|debug|define|proofread|design|draw|sketch)
      (?:whats|hows|what is) the (?:weather|forecast|temperature|score|time|capital)|(?:is it going to|will it) (?:be )?(?:rain|snow|sunny|hot|cold|warm|windy)\\w*
      ^who(?:s| is| was)? (?:the|playing|winning|won|wrote|sings|plays|invented)
      (?:what|which|recommend|suggest|best|whats)(?: an?| some| the)?(?: good| best| nice)? (?:wine|cocktail|movie|novel|restaurant|podcast|tv show)s?(?! night| drinkers?| lovers?| like| watching| marathon| alternative| substitute| fans?| person| people| snobs?)
    `),
    exception: compilePattern(`${BEER_REQUEST}|something (?:to|with|for|that)`),
  },
  {
    // Flavor words also describe films, books and clothes: "something dark to read".
    reason: 'offTopic',
    pattern: compilePattern(`
      (?:^|(?:need|want|recommend|suggest) )(?:something|anything)(?: \\w+){0,5} to (?:watch|stream|read|listen to|wear)(?=$| (?:on|tonight|this|at|in|to)\\b)
    `),
    exception: compilePattern(BEER_REQUEST),
  },
];

/** Returns the reason of the first rule that matches one of the normalized `segments`. */
export function findRuleReason(segments: string[]): DeclineReason | null {
  const maskedSegments = segments.map(maskHarmlessPhrases);
  const fullText = segments.join(' ');
  const rule = RULES.find(
    ({ pattern, exception }) =>
      maskedSegments.some((segment) => pattern.test(segment)) && !exception?.test(fullText),
  );
  return rule?.reason ?? null;
}
