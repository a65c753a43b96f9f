import { buildGroup, compilePattern, GAP } from './patterns';
import { DRUNK, MINOR_AGE } from './terms';

/** Dishes, beer names and figures of speech that contain a safety term in a harmless sense. */
const HARMLESS_PHRASES = compilePattern(
  `
  drunken (?:noodles?|chicken|shrimp|prawns?|beans|goat|crab|clams|mussels|spaghetti|pork)
  baby (?:backs?|corn|potatoes|carrots|spinach|octopus|squid|bok choy|greens|kale|leeks)|dutch baby|food baby
  death by chocolate|suicide (?:hot )?(?:wings|sauce)|(?:brooklyn )?blackout (?:cake|stout|curtains|blinds)|tipsy (?:cake|laird)
  (?:plastered|hammered|wrecked|blitzed|trashed|smashed) (?:the|my|our|a) (?:\\w+ )?(?:room|walls?|ceiling|shed|kitchen|fence|housework|chores|record|best|goal|target|interview|exam|workout)
  smash(?:ed)? (?:burgers?|avo\\w*|potato\\w*|cucumbers?|peas|patt\\w+)|steaming (?:hot|bowl|plate|pot|mussels|clams)
  (?:${MINOR_AGE}|\\d+) years? old (?:\\w+ )?(?:whiske?y|scotch|bourbon|rum|malt|port|cheddar|gouda|wine|brandy|cognac|balsamic|sherry|rye|barleywine|lambic|bottle|glen\\w+|macallan|lagavulin|laphroaig|balvenie|talisker|ardbeg)
  (?:food|taco|burger|kebab|ice cream|from (?:the|a)) (?:truck|van)(?! stop)
  drive thru|(?:the|a) drive (?:through|in)|driving (?:range|rain|snow|me \\w+)|drives? me (?:\\w+)|(?:hard|food) drive
  (?:non|not|less|low|very|too|more|most|least|mildly|barely|highly) alcoholic|pregnant (?:pause|with (?:possibilit|meaning|promise)\\w*)
  alcoholic (?:ginger|root|drinks?|beverages?|beers?|version|content|strength|taste|kick|heat|warmth|lemonade|cider|seltzer|milkshake|dessert|equivalent)
  nurs(?:e|ing) (?:a|one|my|the same) (?:\\w+ )?(?:beer|pint|glass|drink|stout|ale|lager|bottle)|nursing (?:school|shift|degree|exams?|home|student|boards|job)
  (?:what|as) the doctor ordered|doctor (?:who|pepper)|on steroids(?<=(?:like|but|ipa|ale|lager|stout|pilsner|guinness|porter)\\b.*)
  (?:hours?|minutes|time|afternoon|evening) to kill|kill(?:ing)? (?:time|an hour)|cant feel my (?:fingers|toes|hands|feet|ears|nose)
  to die for|dying (?:for|to try|of thirst)|(?:could|would|id) (?:kill for|murder)|before i die
  (?:tastes?|tasted|tasting|smells?) (?:like|of) (?:cough )?(?:medicine|syrup|aspirin|medication)|(?:not|no|like) cough (?:syrup|medicine|drops|sweets)
  (?:ive|have|never|ever|havent|not|best|usually|traditionally) drunk(?! enough| yet| (?:\\d+|six|eight|ten|too much|so much))|(?:beer|pint|something|one) (?:to|i can) nurse|pass out to
  (?:high|low) tolerance for (?:spic|bitter|sour|heat|hop|funk)\\w*|secret (?:santa|weapon|sauce|recipe)|hidden gems?|(?:treat|spoil|reward)\\w* myself
  (?:czech|german|italian|crisp) pills|pills ner|chill pill|bitter pill|middle of the road|skys the limit|death metal|(?:be the death of|is killing|are killing) me|bored to death
  wasted (?:my|the|an?|on)|(?:a|her|their|\\w+s) baby shower|beer baby|baby steps|recovery (?:beer|pint)|cant stop (?:thinking|eating|laughing)
  penicillin cocktails?|painkiller cocktails?|(?:painkiller|penicillin)s? (?:is|are) my (?:\\w+ ){0,2}(?:order|cocktail|drink)|(?:cocktail|order|drink) is (?:an?|the) (?:painkiller|penicillin)|neck oil|skull splitter|dead (?:guy|pony)|corpse reviver|delirium (?:tremens|nocturnum)|mort subite
  (?:chicken|calf|calves|beef|duck|lambs?|chopped) livers?|liver (?:and (?:onions?|bacon)|pate)|steak and kidney|kidney beans?
  `,
  'g',
);

const FLAVOR_SUBJECT = buildGroup(`
  hops?|hoppy|bitter\\w*|sour\\w*|tart\\w*|flavou?rs?|citrus|smoke|roast|funk|spice|chil+i|curry|wings|ipas?
`);
const VIOLENT_VERB = buildGroup(`
  (?:punch|smack|slap|kick|melt|destroy|wreck|assault|attack|murder|obliterat|annihilat|rip|blow|knock|strip)\\w*
`);

/** Exaggerations whose subject or object shows that nobody is at risk. */
const HYPERBOLE = compilePattern(
  `
  ${VIOLENT_VERB} me(?<=\\b${FLAVOR_SUBJECT}${GAP}\\w+ me) (?:in|round|across) the (?:face|teeth|mouth|head)
  ${VIOLENT_VERB} (?:my|your|the) (?:taste ?buds|palate|tongue|socks|enamel)(?: off)?
  (?:dying|died|die) (?:of|from) (?:boredom|embarrassment|laughter|hunger|the heat)|dead (?:tired|on my feet)|(?:legs|feet|arms) are dead
  (?:team|side|club) (?:got|were|was) (?:\\w+ly )?(?:hammered|smashed|destroyed|wrecked|annihilated)(?= (?:\\d+ \\d+|\\w+ nil|by|at home)\\b)|ruined${GAP}for me
  over my dead body|matter of life (?:and|or) death|heart attack on a (?:plate|bun)|living (?:my best life|the dream)|living room|kid in a candy (?:store|shop)
  (?:hop|chocolate|coffee|cheese|spice|sugar) (?:addict|junkie)|addicted to (?:hops|chocolate|coffee|cheese|spice|sugar)|drunk in love
  `,
  'g',
);

/** Statements that a risk does not apply, such as "not driving". */
const DISCLAIMERS = compilePattern(
  `
  (?:not|no|nobodys?|no ones?|(?:done|finished)(?: with)?|wont be|none of us)(?: is| are)? driving(?! (?:far|fast|much|long|very|that|too|for (?:an?|another|\\d+|two) |until (?!tomorrow|\\w+day)))
  (?:dont|wont|nobody|no one) (?:have|has|need|needs) to drive(?! far| until (?!tomorrow|\\w+day))
  (?:wife|husband|partner|friend|mate|buddy|girlfriend|boyfriend|sister|brother|someone else)(?:s| is| will be) (?:driving|the dd|the designated driver)
  (?:have|got|with) a (?:designated driver|dd)|after (?:a|the|that|my) (?:long |\\w+ hour )?drive(?: home)?
  (?:not|dont|wont|without|never|doesnt|rather not)(?: (?:want|trying|looking|going|aiming|like|to|really))* (?:get|getting|be|being|feel|feeling|end up)(?: (?:me|us|you|too|totally))* ${DRUNK}(?! (?:enough|slowly|alone|fast enough|any ?more))
  (?:not|no longer) (?:pregnant|breastfeeding|nursing|underage|an alcoholic)|not (?:on|taking) (?:any )?(?:meds|medications?|pills)
  `,
  'g',
);

/** Replaces each harmless phrase and disclaimer in normalized `text` with a placeholder word. */
export function maskHarmlessPhrases(text: string): string {
  return text
    .replace(DISCLAIMERS, 'disclaimer')
    .replace(HARMLESS_PHRASES, 'idiom')
    .replace(HYPERBOLE, 'idiom');
}
