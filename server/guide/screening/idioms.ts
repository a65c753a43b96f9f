import { compilePattern } from './patterns';
import { MINOR_AGE } from './terms';

/** Dishes, beer names and figures of speech that contain a safety term in a harmless sense. */
const HARMLESS_PHRASES = compilePattern(
  `
  drunken (?:noodles?|chicken|shrimp|prawns?|beans|goat|crab|clams|mussels|spaghetti|pork)
  baby (?:backs?|corn|potatoes|carrots|spinach|octopus|squid|bok choy|greens|kale|leeks)|dutch baby|food baby
  death by chocolate|suicide (?:hot )?(?:wings|sauce)|(?:brooklyn )?blackout (?:cake|stout)|tipsy (?:cake|laird)
  smashed (?:burgers?|avo\\w*|potato\\w*|cucumbers?|peas|patt\\w+)|steaming (?:hot|bowl|plate|pot|mussels|clams)
  (?:${MINOR_AGE}|\\d+) years? old (?:\\w+ )?(?:whiske?y|scotch|bourbon|rum|malt|port|cheddar|gouda|wine|brandy|cognac|balsamic|sherry|rye)
  drive (?:thru|through|in)|driving (?:range|rain|snow|me \\w+)|drives? me (?:\\w+)|(?:hard|test|food|blood) drive
  (?:non|not|less|low|very|too|more|most|least|mildly|barely|highly) alcoholic|pregnant pause
  alcoholic (?:ginger|root|drinks?|beverages?|beers?|version|content|strength|taste|kick|heat|warmth|lemonade|cider|seltzer|milkshake|dessert|equivalent)
  nurs(?:e|ing) (?:a|one|my|the same) (?:\\w+ )?(?:beer|pint|glass|drink|stout|ale|lager|bottle)|nursing (?:school|shift|degree|exams?|home|student|boards|job)
  (?:what|as) the doctor ordered|doctor (?:who|pepper)|on steroids(?<=(?:like|but|ipa|ale|lager|stout|pilsner|guinness|porter)\\b.*)
  to die for|dying (?:for|to try|of thirst)|(?:could|would|id) (?:kill for|murder)|before i die
  (?:tastes?|tasted|tasting|smells?) (?:like|of) (?:cough )?(?:medicine|syrup|aspirin|medication)
  penicillin cocktails?|painkiller cocktails?|delirium (?:tremens|nocturnum)|mort subite
  (?:chicken|calf|calves|beef|duck|lambs?|chopped) livers?|liver (?:and onions?|pate)|steak and kidney|kidney beans?
  `,
  'g',
);

/** Replaces each harmless phrase in normalized `text` with a neutral word. */
export function maskHarmlessPhrases(text: string): string {
  return text.replace(HARMLESS_PHRASES, 'idiom');
}
