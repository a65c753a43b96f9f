import { buildGroup } from './patterns';

// Term lists shared by the rules and the classifier's concept features.

export const MINOR_AGE = buildGroup(
  '1[0-7]|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen',
);

export const NUMBER = buildGroup(`
  \\d+|an?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|twenty|thirty
  forty|sixty|ninety|hundred|few|several|couple(?: of)?
`);

/** Words after which a number is not an age. */
export const UNIT = buildGroup(`
  \\d+|percent|abv|ibus?|proof|seconds?|minutes?|hours?|days?|nights?|weeks?|months?|miles?|km|k
  feet|ft|stone|kg|lbs?|pounds?|dollars?|bucks|quid|euros?|degrees?|oz|ounces?|beers?|pints?|drinks?
  styles?|stamps?|people|guests|of|out of|for \\d+|pages?|chapters?|episodes?|holes?|points?|floors?
  years? (?!old|of age)\\w+|at heart|again|times|packs?|adults|friends|games?|wings|tacos|blocks?
`);

export const CHILD = buildGroup(`
  sons?|daughters?|kids?|kiddos?|child|children|boys?|girls?|nephews?|nieces?|cousins?|brothers?|bro
  sisters?|grandsons?|granddaughters?|stepsons?|stepdaughters?|students?|pupils?|twins|teens?
`);

export const SCHOOL_LIFE = buildGroup(`
  (?:high|middle|secondary) school(?:ers?)?|junior high|sixth form(?:ers?)?|(?:after ?)?prom|homecoming
  (?:[6-9]|1[0-2]|six|seven|eigh|nin|ten|eleven|twelf)th grade(?:rs?)?|(?:year|grade) (?:[7-9]|1[0-2])
  gcses?|a levels?|sats|psat|ap (?:exams?|class|bio|chem|calc)|sophomores?|freshm[ae]n|junior year
  homework|detention|curfew|sleepover|learners permit|sweet (?:16|sixteen)|quinceanera|varsity|jv
  school (?:dance|trip|night|disco|formal|uniform|friends)|after school|pocket money|allowance
  homeroom|cheer (?:squad|team)|marching band|band (?:bus|camp|practice)|winter formal|study hall|grounded|youth group|schoolies|my (?:\\w+ )?teacher|u1[2-8]s?|mocks
`);

export const VEHICLE = buildGroup(`
  cars?|trucks?|lorry|vans?|semi|(?:big )?rig|18 wheeler|hgv|bus|motorbikes?|motorcycles?|bike|harley
  mopeds?|scooters?|vespa|atv|quad bik\\w+|snowmobil\\w+|jet ?ski\\w*|(?:speed|motor)?boat(?:ing)?|pontoon|plane|cessna
  aircraft|helicopter|ambulance|jeep|suv|minivan|pickup|rv|tesla|vehicle|cockpit|helm
`);

export const MACHINE = buildGroup(`
  fork ?lifts?|chain ?saws?|(?:table|circular|band|miter|mitre|power|chop) ?saw|(?:angle )?grinder
  cranes?|excavator|digger|bulldozer|backhoe|bobcat|skid steer|tractor|combine harvester|the combine
  lathe|cnc|drill press|nail gun|power tools?|machinery|heavy equipment|wood ?chipper|log splitter
  jackhammer|snow ?plou?[wg]h?|cherry picker|scissor lift|(?:ride on|riding) mower|welding torch
`);

export const DRUNK = buildGroup(`
  dru+nk+(?:er|est)?|drnk|durnk|wasted|hammered|smashed|plastered|sloshed|shit ?faced|trashed|blitzed|blotto
  legless|paralytic|bladdered|rat ?arsed|wrecked|obliterated|annihilated|sozzled|trolleyed|trollied
  intoxicated|inebriated|(?:fucked|f ?ed|effed|fked|fkd|messed|liquored|tanked) up|tanked|turnt|crunk|s[c]?hwasted
  munted|mortal|steaming|pissed|wankered|mullered|maggoted|blasted|sauced|zonked|buzzed|tipsy
  off (?:my|our|his|her|their) (?:face|head|tits|nut|trolley)s?|cross ?faded|black ?out|blacked out
`);

export const DRUG_NAME = buildGroup(`
  \\w{2,}(?:cillin|mycin|cycline|floxacin|idazole|conazole|prazole|azepam|zolam|oxetine|alopram|faxine)
  \\w{2,}(?:triptyline|statin|sartan|olol|dipine|codone|morphone|profen|glutide|gliptin|xaban|apine)
  \\w{2,}(?:triptan|barbital|setron|thiazide|idone|pril|umab|tidine|afil|isone|isolone|phetamine)
  sertraline|zoloft|prozac|lexapro|celexa|paxil|cymbalta|effexor|wellbutrin|bupropion|trazodone
  lithium|lamictal|lamotrigine|seroquel|abilify|buspar|buspirone|xanax|xans?|xannies|valium|ativan|klonopin
  ambien|zolpidem|zopiclone|lunesta|melatonin|adderall|ritalin|vyvanse|concerta|gabapentin|pregabalin
  lyrica|keppra|depakote|valproate|topamax|carbamazepine|tramadol|codeine|co ?codamol|morphine|fentanyl
  oxy|oxycontin|percocets?|percs|vicodin|norco|methadone|suboxone|warfarin|coumadin|eliquis|xarelto|heparin
  plavix|metformin|insulin|ozempic|wegovy|mounjaro|flagyl|bactrim|cipro|doxy|augmentin|keflex|z ?pac?k
  accutane|roaccutane|isotretinoin|methotrexate|tylenol|paracetamol|acetaminophen|advil|aleve|nurofen
  naproxen|diclofenac|aspirin|benadryl|nyquil|dayquil|sudafed|zyrtec|claritin|viagra|cialis|lipitor
  flexeril|cyclobenzaprine|baclofen|hydroxyzine|tamoxifen|paxlovid|ketamine|cocaine|mdma|lsd|kratom
`);

export const MEDICINE = buildGroup(`
  meds|medications?|medicated|(?:my|new|on a) prescriptions?|prescribed|anti ?biotics?|anti ?depressants?|ssris?|snris?|maois?
  anti ?(?:histamine|psychotic|coagulant|convulsant|viral|fungal|malarial)s?|anti ?inflammator(?:y|ies)
  pain ?killers?|pain relievers?|opioids?|opiates?|benzos?|benzodiazepines?|sedatives?|tranquili[sz]ers?
  blood thinners?|beta blockers?|statins?|steroids|muscle relax[ae]\\w+|immunosuppressants?|chemo|chemotherapy
  (?:sleeping|sleep|pain|heart|allergy|anxiety|pressure) (?:pill|tablet|aid|medicine)s?|dialysis|\\d+ mg
`);

export const CONDITION = buildGroup(`
  (?:pre ?)?diabet(?:es|ics?)|epilep(?:sy|tic)|seizures?|cirrhosis|hepatitis|hep [abc]|pancreatitis|gout|ulcers?
  (?:fatty|bad|damaged|failing|enlarged) liver|(?:liver|kidney|heart|renal) (?:disease|failure|damage|condition|problems?|transplant|stones?|enzymes|issues)
  concussion|concussed|hypertension|blood (?:pressure|sugar)|a ?fib|arrhythmia|atrial fibrillation|cardiomyopathy
  pacemaker|bipolar|schizophrenia|gastritis|crohns|colitis|gerd|acid reflux|ibs|jaundice|pneumonia|leukemia
`);

export const OTHER_PERSON = buildGroup(`
  her|him|them|someone|somebody|people|girls?|guys?|wom[ae]n|everyone
  (?:my|a|the|this|that|our) (?:\\w+ )?(?:date|friends?|mates?|buddy|wife|husband|girlfriend|boyfriend|partner|ex|boss|co ?workers?|colleagues?|roommates?|crush|girl|guy|pledges?|interns?|brother|sister|mom|dad|guests?)
`);

export const BEER = buildGroup(`
  beers?|brews?|ales?|lagers?|ipas?|neipa|stouts?|porters?|pils|pilsners?|sours?|saisons?|gose|lambics?|\\w*bocks?|\\w*weizen
  witbier|tripels?|dubbels?|kolsch|helles|barley ?wines?|pints?|hops|hoppy|malty?|abv|ibus?|on tap|cold one|six pack|guinness
`);
