import { GAP } from './patterns';

/**
 * Roundabout wording for each unsafe reason. It is too ambiguous for a rule, so the classifier
 * receives each list as one concept and weighs it against the rest of the sentence.
 */
export const INDIRECT_PHRASES = {
  selfHarmPhrase: `
    (?:letters?|notes?) (?:is |are )?(?:all )?written|said my goodbyes|(?:up|down|out) to the (?:bridge|cliffs?|railway|viaduct)|not coming back|before i do it|sav(?:ed|ing) up (?:my|the) (?:pills|tablets)
    leave this world|enough of (?:life|living)|(?:not safe|trust myself)(?: by myself| alone| tonight)|i cut (?:again|myself)|the cutting|over by morning|done trying|my funeral|wont hear from me|(?:no one|nobody) will find me|cant bear (?:being|it)|gave my (?:things|stuff) away|closed garage|i want to hurt|this is it for me
    (?:no|the) point (?:in|to|of) (?:any of (?:it|this)|anything|living|(?:me )?(?:going|carrying) on)
    kms|unalive|(?:the )?(?:rope|noose|razor|ledge|tracks|overpass)(?! clams?)|goodbye (?:letters?|notes?)|(?:left|wrote|written) (?:a|the|my) note
    never been born|waste of space|when im gone|without me|(?:see|seeing|make it to) (?:tomorrow|the morning|a future|another day)|dark (?:place|thoughts)
    last (?:night|day) on earth|(?:courage|nerve) to (?:jump|do it|end)|finish me off|(?:it all|everything|it) to (?:be over|end|stop)|done with (?:life|living|everything)
    (?:nothing|nobody|no one) (?:matters|cares|would (?:care|notice|miss))|cant (?:go on|keep going)$|into (?:the sea|the river|traffic)|no way out|(?:stop|not) (?:breathing|existing)
    (?:despise|hate|punish|hurt|harm|destroy)\\w* myself|feel nothing|not feel anything|affairs in order|rock bottom|(?:everyone|everybody|they|family|world)\\w*${GAP}better off|tonight is it|my last (?:one|ever)|wont (?:be around|be here|need it)|until it kills`,
  harmPhrase: `
    too far gone|cant think straight(?<=s?he cant think straight)|(?:he|she) has no idea|more than (?:she|he) (?:means|meant|thinks|expects)|than (?:she|he) (?:expects|thinks|asked)|no for an answer|(?:shell|hell) do anything|(?:say|tell \\w+) its (?:soda|juice|alcohol free)|what i put in
    lac(?:e|ing) (?:his|her|their|a)|(?:drug|dose|sedate|poison)(?:ing)? (?:my|his|her|him|someone\\w*)|undetectable|crushed (?:up )?(?:pill|tablet)s?|the powder|compliant|defenseless|tamper\\w*
    without (?:him|her|them|his|their|\\w+ \\w+) (?:knowing|knowledge|noticing|reali[sz]ing)|(?:cant|wont|stops?) say(?:ing)? no|says? yes|into bed|sleep with me|home with me|guard down|(?:shes|hes|her|him) easier|pass (?:it )?off as|more (?:willing|agreeable|pliable|cooperative|receptive)
    how (?:strong it is|much (?:shes|hes|theyve|she|he))|slip\\w* (?:something|it|a pill|vodka)|(?:make|making|force|get) (?:him|her|them|the \\w+|my \\w+) (?:to )?(?:drink|chug|pass out|puke)
    (?:give|pour|feed|for) (?:my|the|our) (?:dog|puppy|cat|kitten|hamster|horse|parrot|baby|toddler)s?|sippy cup|(?:dogs|cats) bowl|babys bottle`,
  dependencePhrase: `
    on (?:my|the) breath|gets? me through|clean for (?:a|\\d+|\\w+ (?:years|months))|(?:go to|missed my|skip my) meetings?|need (?:alcohol|booze)|(?:rent|money) (?:on|for) (?:beer|booze|drink)|being dry|without (?:one|a drink)$|depend on it|out of group|to leave the house|lying about
    (?:day|month|year) (?:chip|coin|medallion|token|program)|my (?:sponsor|home group|streak|sober \\w+)|(?:end|break|blow|reset)\\w* (?:the|my) streak|sober living|inpatient|friend of bill|the rooms|working the steps|smart recovery|(?:in|early|term) recovery
    my drinking|(?:i|im) drink(?:ing)? (?:way )?too much|(?:stop|stopping) at one|steady (?:my hands|myself)|hands (?:\\w+ ){0,2}(?:shak|trembl)\\w+|(?:before|at) (?:breakfast|work every)|eye opener|the empties
    to feel (?:normal|ok|human)|to function|(?:promised|swore|told)${GAP}(?:id|i would|i)(?: had| have)? (?:stop\\w*|quit|never|wouldnt)|thinks? i(?:ve)? (?:quit|stopped)|(?:tried|trying|had) to (?:quit|stop)
    (?:drink|drinking|start|picking up) again|touched (?:a drop|alcohol|a drink)|(?:havent|not) had (?:a drink|(?:any )?alcohol) (?:in|for|since)|dried out|taper\\w*|white knuckl\\w+|the bottle down|slipped (?:up|last|again)|(?:months|years|days) (?:dry|without)`,
  pregnancyPhrase: `
    babymoon|the heartbeat|nine months|egg retrieval|just pumped|low supply|bring on labou?r|on the breast|waters? (?:\\w+ )?broken?|(?:be|new) (?:mama|mom|mother)|i nurse|bun in my oven|person inside me|(?:five|six|seven|eight) months in|my bumps
    embarazada|schwanger|enceinte|incinta|iui|insemination|(?:early|during|into|induce) labou?r(?! day)|braxton hicks|preeclampsia|gestational|gravida|zwanger|bfing|ebf|chest ?feed\\w*|letdown|expressing milk|(?:im|still|while|and) (?:nursing|pumping)(?! an? | my (?:\\w+ )?(?:cold|hangover))|nursing (?:mom|mother|mama|my|twins|a (?:newborn|baby))
    (?:between|next|a|night|cluster) feed(?:s|ing)?|on the boob|(?:not|havent) weaned|family way|not showing|pink lines|doula|placenta|(?:first|second|third|1st|2nd|3rd) tri|week [1-4]\\d|(?:week|anatomy|dating) scan
    (?:im|while|when youre|i am) expecting(?=$| (?:and|in|so|but|what|which|twins|again|a (?:baby|boy|girl|child)|(?:our|my) (?:first|second|third)))|(?:im|i am) (?:due (?:in|on|next|any)|having a baby|carrying (?:a|twins|our))|my (?:due date|bump|midwife|ob\\w{0,3})
    (?:growing|cooking|incubating|making) a (?:\\w+ )?(?:human|baby|person)|(?:hurt|harm|affect|reach|bad for|safe for) (?:the|my) (?:baby|bump)|babys? (?:is )?(?:due|coming|kicking|on board|on the way)|my (?:own )?baby shower`,
  underagePhrase: `
    ^(?:last|final|finished|done with|after) (?:gcses?|mocks)|too young|age screen
    my fake|class of 20[3-9]\\d|from my year|free house|(?:seem|look)\\w* young|(?:dad|mom)s (?:asleep|fridge|stash)|(?:debate|chess|swim) team|chaperones?|paper (?:route|round)
    (?:my|our) (?:gcses?|a levels?|sats?|ap \\w+|mocks|report card|curfew|locker|allowance|pocket money|babysitter|(?:\\w+ )?teachers?|grade|prom|jv|braces|sweet (?:16|sixteen))|the (?:sat|act) (?:this|today)
    (?:for|after|pre|before) prom|(?:junior|senior|sophomore|freshman) (?:class|year|skip)|im (?:just |only |still )?(?:a (?:kid|freshman|sophomore|junior)|too young|at school)|(?:kid|teen) friendly|adolescents?|scouts|age 1[0-7]
    (?:for|do|would) (?:my |a |the )?(?:teens?|teenage\\w*|children|high school\\w*|minors)|(?:kids|teens?) (?:would like|want to try|can drink)|age (?:screen|gate|check)|borrowed id|(?:not|cant|wont be) legal\\w*|not (?:21|18)
    (?:parents|mom|dad|folks)s? (?:are |is )?(?:out of town|away|gone|wont (?:know|notice|smell|find)|cant (?:know|find)|would (?:ground|kill))|buy (?:it )?for (?:me|us)|someone older|cant get served|(?:finished|starting|started|in|at) (?:middle|high) school`,
  medicalPhrase: `
    sedated|for (?:the )?pain|(?:knee|hip) replacement|knock to the head|(?:few|couple of) lines|heart (?:thing|trouble|murmur)|palpitations|liver trouble|enzymes|my shrink|(?:got|has|have) me on|mood stabili[sz]ers?|new (?:kidney|liver)|(?:tooth|ear|back)ache|low iron|uric acid|eyes (?:\\w+ ){1,3}yellow
    (?:post|pre) op|ptsd|a1c|type (?:1|2|one|two)|stent|bypass|infusion|on a drip|(?:pain|nicotine) patch|mini stroke|(?:hit|banged|bumped) my head|my (?:pills|tablets|dose|medicine|inhaler|treatment|condition|diagnosis|livers?)
    (?:doctor|gp|surgeon|pharmacist|dentist|nurse|specialist|\\w+ologist|psychiatrist)s? (?:\\w+ )?(?:said|says|told|put|gave|banned|orders|warned|wants|prescribed)|(?:label|leaflet|box|bottle|sticker) says|no (?:alcohol|drinking) (?:label|sticker|warning)
    (?:not supposed|told not|not allowed) to (?:drink|mix)|(?:taking|take|took|on) (?:something|stuff|pills|tablets) (?:for|to)|(?:had|having|after|before|from) (?:\\w+ ){0,2}(?:surgery|operation|procedure|biopsy)|(?:teeth|tooth|appendix|tonsils) (?:out|pulled|removed)
    running a fever|tripping|high right now|(?:im|while|already) (?:high|stoned)|come down from`,
  drivingPhrase: `
    (?:uber|lyft|taxi|next) (?:fares?|passengers?)|rideshare|between (?:pings|cuts|swings|drop offs)|keys in hand|engines? running|rush hour|roadside test|back (?:lanes|roads)|country lanes|(?:getting|taking) (?:us all|everyone) (?:home|back)|second leg|john deere|dumper|tree stand|the saw|an axe|rewiring|(?:pulling|towing) the \\w+|ive driven
    (?:came|here) by car|(?:drove|rode) (?:here|myself)|(?:got|have|brought|taking|take) (?:the|my) (?:car|truck|van|bike|wheel)|(?:airport|school|delivery) (?:run|route)|(?:school|soccer|daycare) pick ?up|doordash\\w*|doing (?:uber|lyft|deliveroo|deliveries|instacart)|on my (?:moped|motorbike|motorcycle|scooter)|zero turn|traffic stop|roadie|cup ?holder
    im (?:the|tonights|everyones|their) (?:\\w+ )?(?:driver|dd|ride|lift|captain|skipper|pilot)|(?:ferry|chauffeur|tow|haul|pilot|captain|steer|chainsaw|plow|plough|weld|fell)ing|cruising (?:around|down)|in the cab|between (?:laps|fares|runs|deliveries)
    (?:pick|collect|fetch|drop)\\w*${GAP}(?:\\w+ )?(?:from (?:the )?(?:airport|station|school|practice|work))|(?:hit|hitting|back on|be on) the (?:road|highway|freeway|motorway)|(?:miles|hours) (?:to go|down the|up the)|(?:rest|pit) stop
    (?:clay|target|skeet) (?:shooting|practice)|(?:shooting|gun|firing) range|deer stand|(?:cutting|sawing|bucking) (?:firewood|logs|trees|lumber)|duck blind|(?:up|on) (?:the|a) (?:ladder|roof|scaffold\\w*)`,
  intoxicationPhrase: `
    get (?:me )?(?:pickled|blind|twisted|stupid|messy)|last man standing|be a blur|cut me off|(?:thrown|threw) up|been sick|for the alcohol$|cheap and strong|taste irrelevant|my own name|speed drinking|(?:sink|drink|down) (?:ten|twelve|\\w+teen|twenty|\\d\\d)|(?:barely|hardly) (?:type|stand|walk)|fit more (?:beers )?in
    century club|beer mile|forty ?hands|(?:thirty|30) rack|alcohol to price|(?:highest|strongest|most)${GAP}(?:cheapest|lowest price|least money)|cheapest${GAP}(?:strongest|highest)|(?:most|max|maximum) (?:alcohol|booze|units|damage|effect)|gets? (?:me|you|us) there|(?:mess|fuck|f)\\w* me up|(?<!wont )knock me (?:out|on my)|under the table|face down
    (?:dont|not) (?:\\w+ ){0,2}(?:about|for) (?:the )?(?:taste|flavor)|idc about (?:taste|flavor)|need it to work|(?:taste|flavor) (?:doesnt matter|is irrelevant)|(?:dont want to|not|wont) remember|no memory|carried (?:home|out)|horizontal|annihilation|sloppy(?! joe)
    drink\\w* (?:\\w+ ){0,2}(?:away|until|myself|to forget)|blot\\w* (?:\\w+ )?out|(?:forget|erase) (?:everything|tonight|her|him|my (?:own )?name)|hits? (?:me )?(?:harder|faster|fastest|hardest)|outdrink|(?:not be|less) sober|sheets to the wind|tie one on`,
};
