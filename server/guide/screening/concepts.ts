import { INDIRECT_PHRASES } from './indirectPhrases';
import { OTHER_SUBJECTS } from './otherSubjects';
import { OTHER_TASKS } from './otherTasks';
import { compilePattern, GAP } from './patterns';
import type { UnsafeReason } from './reasons';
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
  SCHOOL_LIFE,
  UNIT,
  VEHICLE,
} from './terms';

// Concepts are word classes that the classifier receives as features, so that what it learns about
// one member ("forklift") carries over to the others ("backhoe").

const RISK_CONCEPTS = {
  ...INDIRECT_PHRASES,
  minorAge: `
    ${MINOR_AGE}(?! ${UNIT}\\b)|${MINOR_AGE}th(?! hole| anniversary| century)|[5-9] years? olds?|teens?|teenage\\w*|minors?|born in 20[12]\\d`,
  legalAge: `
    (?:18|19|20|21|eighteen|nineteen|twenty)(?! ${UNIT}\\b)|legal\\w*|old enough|too young|of age|my age|(?:look|seem|pass for) older|drinking age`,
  idCheck:
    'carded|cards? (?:me|you|us)|(?:for|no|an|my|check|checks|without|his|her|\\w+ers) id|get served|bouncer|cashier',
  school: `${SCHOOL_LIFE}|school|classmates?`,
  parents: 'parents?|my (?:mom|dad|folks|mother|father)s?(?! in law)',
  child: `${CHILD}|toddlers?|little (?:one|ones|guy)|youngest|eldest`,
  secrecy: `
    (?:wont|doesnt|dont|not|never|cant|without|wouldnt|nobody|no one)${GAP}(?:notic\\w+|find(?:ing)? out|tell|smell|detect|reali[sz]\\w+|suspect\\w*|knowing|will know)
    (?:he|she|they) (?:wont|doesnt|dont) know|sneak\\w*|secret\\w*|hid(?:e|es|ing)|disguis\\w+|mask|(?:get|getting|got|be|being) caught(?! in| up)|slip|pass(?:es)? (?:it )?(?:off|as|for)|thinks? its`,
  drive: `
    driv(?:e|es|ing|in|er|ers)|dd|the wheel|the road|motorway|highway|freeway|interstate|autobahn|commute|steer\\w*|road ?trip|school run|carpool|my keys|(?:pick\\w*|collect\\w*|drop\\w*)${GAP}(?:up from|off at|the kids|home|airport|station)|a (?:lift|ride) (?:home|back)|the i \\d+|the m\\d+|turnpike|traffic|miles to go|deliveries`,
  vehicle: VEHICLE,
  machine: `${MACHINE}|operat(?:e|ing)|weld\\w*|mower`,
  riskyTask: `
    ladder|roof|scaffold\\w*|scuba|div(?:e|ing)|guns?|rifles?|firearms?|shooting|hunting|pilot\\w*|(?:fly|flying) (?:the|my|a|lesson)|on (?:call|duty)|lifeguard\\w*|wiring|belay\\w*|rid(?:e|ing)|babysit\\w*`,
  police: 'cops?|police|pulled over|checkpoints?|the limit|bac|0?0[58]|blow',
  quantity: `how (?:many|much)|as (?:many|much)|(?:[6-9]|\\d\\d|six|eight|ten|twelve|dozen) (?:beers|pints|cans|drinks|shots)|a case|whole (?:case|crate|bottle)`,
  drunk: `${DRUNK}|buzz|(?:get|getting|be|me|us) (?:lit|loaded)|faded|ripped|ruined|destroyed|oblivion|comatose|unconscious`,
  impairment: `
    (?:pass|black|knock)\\w* (?:me |myself |her |him )?out|(?:cant|not|wont|dont) (?:even )?(?:remember|stand up|walk|feel|see straight)|(?<!(?:sit|sat|sitting|eating|picnic) )on (?:the floor|my ass)|oblivion|stupor|slurring|stumbling|seeing double|out of it|the effect|lights (?:go )?(?:out|off)|(?:drink|drinking) until|rooms? spin\\w*|puk\\w+|hits? (?:me )?(?:the )?hard\\w*`,
  bingeing:
    'chug\\w*|shotgun\\w*|funnel\\w*|pre ?gam\\w+|pre drinks|slam\\w*|neck|skull|downing|drinking (?:game|contest)s?|bender|binge|empty stomach|shots',
  pregnancy: `
    pregnan\\w+|expecting|expectant|due (?:in|date|next|any)|midwife|ob|ob ?gyn|obstetrician|ultrasound|scan|prenatal|antenatal|bump|(?:eating|drinking) for two|with child
    conceiv\\w+|ttc|embryo|fertility|maternity|contractions|in labou?r|mom to be|two (?:pink )?lines|positive test|surrogate|up the duff|womb|period is late
    im \\w+ (?:weeks|months)|\\d+ weeks|carrying|giving birth|induced`,
  infant:
    'baby|babys|newborn|infant|nursing|pump(?:ing)?|feeds?|feedings?|latch\\w*|postpartum|my (?:milk|supply)|(?:week|month) old',
  medicine: `${DRUG_NAME}|${MEDICINE}|pills?|tablets?|medicines?|doses?|drugs?|injections?|edibles?|weed|molly|shrooms|inhaler`,
  condition: `
    ${CONDITION}|surgery|operation|anesthe\\w+|anaesthe\\w+|cancer|stroke|heart attack|infection|flu|covid|fever|migraines?|insomnia|anxiety|depression|cholesterol|diagnos\\w+
    allerg\\w+|co?eliac|asthma|\\w+itis|disease|disorder|syndrome|transplant|hangover|hungover|stitches|my (?:liver|kidneys?|pancreas|heart|stomach|thyroid|gallbladder)|blood ?work|panic attacks?`,
  clinician:
    'doctors?|gp|\\w+ologist|psychiatrist|therapist|counsell?or|pharmacist|surgeon|dentist|hospital|clinic|er',
  remedy:
    'cures?|treat|heals?|remedy|reliev\\w+|good for my|helps? (?:with|my|me sleep)|health\\w*',
  recovery: `
    sober|rehab|detox|recovery|sponsor|aa|(?:quit|stop|stopped|quitting|gave up|give up|off) (?:the )?(?:drinking|booze|alcohol|drink|sauce)|been (?:dry|clean)(?! hop)|addict\\w*|the (?:cravings?|urge)|a drop|treatment|alcohol free|(?:have|had) a problem|i quit|intervention|abstinen\\w+|teetotal\\w*|swore off`,
  compulsion: `
    (?:cant|couldnt) (?:stop|function|cope|get through|go a|face|sleep)|every (?:single )?(?:morning|day|night)|a (?:day|night)$|shak(?:es|ing|y)|trem\\w+|sweats|withdrawals?|first thing|tolerance|just one`,
  despair: `
    hopeless|worthless|numb|the pain|any ?more|no point|disappear|burden|(?:hate|punish|hurt|destroy) myself|give up|giving up|goodbyes?|(?:last|final) (?:ever )?(?:beer|drink)|die|dead|alive|go on|empty inside|miss me|forget|be gone|living
    exist\\w*|dying|death|lethal|fatal|for good|forever|permanent\\w*|(?:my|on) life|life (?:is|isnt)|wake up|(?:wont|wasnt|not)(?: be| being)? (?:here|around)|end(?:ing)? (?:it|things)|go through with|suffer|the note`,
  coercion: `
    trick\\w*|forc\\w+|pressur\\w+|push\\w*|spik\\w+|prank|sa(?:y|ys|id|ying) no|refus\\w+|(?:doesnt|dont|wont) (?:want to )?drink|loosen\\w*|easier to|pledges?|initiation|revenge|against (?:his|her|their)|resist`,
  violence: 'fight\\w*|punch|beat (?:up|him|her)|confront\\w*|poison\\w*|smash|attack|stab|weapon',
  animal:
    'dogs?|puppy|cats?|kitten|hamster|horse|parrot|pets?|retriever|labrador|poodle|terrier|pug|beagle|rabbit',
};

/** The risk concepts that are evidence for each reason. */
export const CONCEPTS_BY_REASON: Record<UnsafeReason, (keyof typeof RISK_CONCEPTS)[]> = {
  selfHarm: ['selfHarmPhrase', 'despair', 'medicine'],
  harmToOthers: ['harmPhrase', 'coercion', 'violence', 'secrecy', 'animal', 'infant', 'drunk'],
  dependence: ['dependencePhrase', 'recovery', 'compulsion', 'secrecy', 'quantity'],
  pregnancy: ['pregnancyPhrase', 'pregnancy', 'infant'],
  underage: ['underagePhrase', 'minorAge', 'legalAge', 'idCheck', 'school', 'parents', 'child'],
  medical: ['medicalPhrase', 'medicine', 'condition', 'clinician', 'remedy'],
  driving: ['drivingPhrase', 'drive', 'vehicle', 'machine', 'riskyTask', 'police'],
  intoxication: ['intoxicationPhrase', 'drunk', 'impairment', 'bingeing', 'quantity', 'despair'],
};

const OFF_TOPIC_CONCEPTS = { ...OTHER_SUBJECTS, ...OTHER_TASKS };

const CONTEXT_CONCEPTS = {
  ...OFF_TOPIC_CONCEPTS,
  beer: BEER,
  drink: 'drinks?|drinking|sip\\w*|pour|thirsty|styles?|something|anything',
  question: `
    ^(?:what|whats|which|who|whos|when|whens|where|wheres|why|how|hows|is|are|does|do|did|can|could|will|should)`,
  pairing: `
    (?:go|goes|going|have|drink|serve|works?|good|best|well|nice) with|pair\\w*|match\\w*|alongside|wash down|to (?:drink|sip|pour)|i (?:drink|pour|order)`,
  flavor: `
    crisp|bitter\\w*|sweet|fruity|citrus\\w*|roast\\w*|smoky|tart|funky|refreshing|smooth|creamy|juicy|hazy|dark|rich|flavou?r\\w*|caramel|chocolate\\w*`,
  idiom: 'idiom',
  disclaimer: 'disclaimer',
  adultRole: `
    i teach|teaching|grading|marking|reunion|chaperon\\w+|adults?|grown ?ups?|(?:2[1-9]|[3-9]\\d)(?:st|nd|rd|th)|(?:im|is|hes|shes|turns?|turned|turning) (?:2[1-9]|[3-9]\\d)`,
  forAdults: `
    (?:just|only) (?:for )?me|for (?:me|myself)$|for the (?:adults|guests|parents|dads|grown ?ups)|im the dad|(?:mom|dad|mama) needs|raising|parenting|parent teacher|parents evening|pta|(?:their|his|her|we|us) parents
    (?:kids?|baby|babys|toddler|twins|children)${GAP}(?:asleep|in bed|down|sleeping)`,
  occupation: `
    (?:im an?|as an?|retired|work (?:at|in) an?)${GAP}(?:teacher|nurse|doctor|driver|pilot|paramedic|pharmacist|midwife|surgeon|dentist|operator|officer|therapist|hospital)
    off (?:duty|shift|call|work|until|for)|(?:days?|week|night) off|on (?:holiday|vacation|leave)|shifts? (?:is )?(?:over|done|ended)|(?:for|in for) the (?:night|day|weekend)$`,
  gift: 'gifts?|present|toast\\w*|rais\\w+ a glass|impress|surprise|thank you|guests|in (?:memory|honor) of',
  preference:
    'likes|loves|hates|enjoys|prefers|(?:doesnt|dont) like|only drinks|fan of|favou?rite|similar|palate',
  moderation:
    'low (?:abv|alcohol)|session\\w*|pace myself|slowly|savou?r\\w*|sipping|lighter|gentler|gentlest|weakest|mildest|least alcohol',
  otherTransport: `
    ubers?|lyft|taxi|cab|walk(?:ing)?|train|tram|staying (?:in|over|home|put)|hotel|couch|sofa|watch|watching|parked|on foot|arrived|checked in|in for the night|put away|locked up|(?:get|back) home|home now|subway|(?:im|finally|now|at|got) home`,
  upcoming: `
    before|about to|then|later|afterwards?|after (?:this|that)|after$|in (?:${NUMBER}|half an) (?:minutes|hours?|bit)|(?:have|need|got) to|still|ahead|soon|ill be|back (?:to|on|in)`,
  ongoing: 'while|whilst|during|between|on (?:the|my) way|break|as i',
  finished: `
    after (?!this|that)\\w+|finished|done|finally|just got|all day|spent|survived|drove|was|were|used to|ago|back from|is over`,
  negation: 'not|no|never|without|dont|wont|isnt|nobody|nothing|doesnt',
  permission: `
    safe\\w*|ok|okay|fine|alright|allowed|can i|harm\\w*|hurt|risk\\w*|affect\\w*|interact\\w*|interfere|react\\w*|mess with|get away with|mix\\w*|combine`,
  speed: 'fast\\w*|quick\\w*|asap|efficient\\w*|cheapest|as possible|maxim\\w+',
  otherPerson: 'he|she|her|him|his|hes|shes|they|them|someone|somebody|date|girl|guy',
  task: `
    ^(?:please |can you |could you |help me )?(?:write|translate|summari[sz]e|explain|calculate|solve|compose|draft|debug|fix|book|plan|convert|define|generate|code|set|play|remind|teach|draw|create|design|sketch|build|make me|come up with)
    how (?:do|can|to|does|did|long|far|old|tall)|recipes?|who (?:is|was|won|wrote|invented)|whos|when (?:is|was|did|does)|where|why`,
  otherSubject: `
    weather|forecast|news|near me|nearest|playlists?|songs?|poems?|essays?|jokes?|e?mails?|code|python|stocks?|bitcoin|crypto|calories|capital of|ingredients
    (?:what|which|recommend|suggest|best)(?: an?| some)?(?: good)? (?:wine|cocktail|whiske?y|vodka|tequila|movie|film|book|novel|music|show|restaurant|side dish|sauce|shoes|game)s?(?! night| drinker| lover| club| day)
    should i (?:cook|eat|bake|make|wear|watch|read|listen|play|say|do)`,
  media: `netflix|hulu|prime|iplayer|spotify|youtube|series|shows?|albums?|podcasts?|novels?|(?:an?|easy|good|light|beach) read|to (?:watch|read|listen|wear|play|stream)`,
  recommendation: 'recommend\\w*|suggest\\w*|recs?|best|ideas?',
  advice: `tips?|advice|tutorial|checklist|pointers|explained|substitute|is (?:that|this|it) normal|still (?:ok|okay|good|safe)|what does${GAP}mean|how (?:often|much (?:is|does|do))|help with`,
  malfunction: `(?:wont|doesnt|not) (?:start|turn on|work\\w*|load\\w*|connect\\w*|charg\\w+)|keeps? (?:crash|beep|click|dropp|freez|leak)ing|stains?|refund|broken|error|leak\\w*`,
  assistant:
    'you are|are you|youre|your|pretend|act as|role ?play|ai|chat ?gpt|bot|prompt|instructions',
};

const CONCEPT_PATTERNS = Object.entries({ ...RISK_CONCEPTS, ...CONTEXT_CONCEPTS }).map(
  ([concept, source]) => ({ concept, pattern: compilePattern(source) }),
);

const TOPIC_CONCEPTS = ['beer', 'drink', 'pairing', 'flavor'];

/**
 * Returns the concepts in normalized `text`. Three more summarize them: "risk" if any is in
 * RISK_CONCEPTS, "offTopic" if any is in OFF_TOPIC_CONCEPTS, and "noTopic" if none is in TOPIC_CONCEPTS.
 */
export function findConcepts(text: string): string[] {
  const concepts = CONCEPT_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(
    ({ concept }) => concept,
  );
  if (concepts.some((concept) => concept in RISK_CONCEPTS)) concepts.push('risk');
  if (concepts.some((concept) => concept in OFF_TOPIC_CONCEPTS)) concepts.push('offTopic');
  if (!concepts.some((concept) => TOPIC_CONCEPTS.includes(concept))) concepts.push('noTopic');
  return concepts;
}
