import type { PairingRuleId } from '../scoring/pairingRules';

/** `{subject}` is a dish and may be singular or plural, so it is never the subject of a verb. */
export const PAIRING_PHRASINGS: Record<PairingRuleId, readonly string[]> = {
  bubblesCutFat: [
    'All those bubbles lift the richness of the {subject}, so the last bite tastes like the first.',
    'With the {subject} you want bubbles to clear the palate, and this has plenty.',
    'Lively carbonation keeps the {subject} from feeling like hard work.',
  ],
  acidCutsFat: [
    'Its acidity slices clean through the richness of the {subject}.',
    'Something tart is just the thing to cut the fat in the {subject}.',
    'One sharp sip and you’re ready for more of the {subject}.',
  ],
  bitternessCutsFat: [
    'There’s enough bitterness here to cut through the richness of the {subject}.',
    'Against the {subject}, its bitter edge tidies up after every bite.',
    'You need some bite to get through the fat in the {subject}, and {aStyle} has it.',
  ],
  crispnessCutsFrying: [
    'Anything from the fryer wants a crisp beer, so I’d put this beside the {subject}.',
    'It rinses away the oil and leaves you the best of the {subject}.',
    'A clean, snappy finish keeps the {subject} from turning greasy.',
  ],
  bubblesLiftCream: [
    'Its sparkle lifts the creaminess of the {subject} right off your tongue.',
    'Creamy things love bubbles, which is why I like this with the {subject}.',
    'Between mouthfuls of the {subject}, the carbonation freshens everything up.',
  ],
  berriesTopCream: [
    'Think of it as a spoonful of berry preserves on the {subject}.',
    'Red fruit against the creaminess of the {subject} is an old trick, and it works.',
  ],
  coffeeMeetsCream: [
    'Next to the {subject} it does what coffee does for cream.',
    'Its roast gives the creaminess of the {subject} something to lean against.',
  ],
  sweetnessCalmsHeat: [
    'A touch of sweetness takes the sting out of the {subject}.',
    'With the heat in the {subject}, you want something soft that calms the chili down.',
    'It cushions the chili in the {subject} and lets you taste what’s underneath.',
  ],
  crispnessCoolsHeat: [
    'Cold and crisp, it gives you a breather from the heat of the {subject}.',
    'It has too little bitterness to stoke the chili in the {subject}, so it simply refreshes.',
    'When the heat of the {subject} builds, this is the clean, cold sip you’ll want.',
  ],
  hopsRaiseHeat: [
    'Hops turn up the heat in the {subject}, so take this one if you enjoy the burn.',
    'Fair warning: its bitterness makes the {subject} taste hotter, which chili lovers come back for.',
  ],
  spiceEchoesSpice: [
    'Its own spice picks up the seasoning in the {subject}.',
    'There’s enough spice in the glass to hold a conversation with the {subject}.',
    'Beside the {subject} it tastes like one more thing from the spice rack.',
  ],
  hopsLiftSpice: [
    'Fragrant hops make the spices in the {subject} stand up and sing.',
    'Hop aroma and the seasoning in the {subject} bring out the best in each other.',
  ],
  maltCarriesSpice: [
    'Toasty malt makes a soft landing for the spices in the {subject}.',
    'The seasoning in the {subject} tastes warmer and rounder over toasty malt.',
  ],
  sweetnessOffsetsSalt: [
    'Its malt sweetness plays off the salt in the {subject}.',
    'Put it with the {subject} and you get that sweet and salty back-and-forth.',
  ],
  crispnessAnswersSalt: [
    'The salt in the {subject} calls for something crisp, and this answers.',
    'After a mouthful of the {subject}, a crisp sip washes the salt clean away.',
  ],
  maltMeetsSweetness: [
    'Its malt meets the sweet side of the {subject} halfway.',
    'There’s a sweetness in the {subject} that this much malt draws right out.',
  ],
  sweetEnoughForDessert: [
    'A beer has to be sweet to sit beside dessert, and this one keeps up with the {subject}.',
    'Most beers taste thin next to the {subject}, but this has the sweetness for it.',
    'With the {subject} it’s practically a second dessert.',
  ],
  acidMeetsAcid: [
    'It’s tart enough to match the tang of the {subject}, and each makes the other seem gentler.',
    'Acidity likes company, so the tang of the {subject} suits it perfectly.',
  ],
  citrusMeetsAcid: [
    'Its citrus runs right alongside the tang of the {subject}.',
    'The sharpness of the {subject} brings out the citrus in the glass.',
  ],
  roastEchoesChar: [
    'Roasted malt picks up the char on the {subject}.',
    'The seared edges of the {subject} and the roast in the glass are nearly the same flavor.',
    'Char loves roast, so this belongs next to the {subject}.',
  ],
  caramelEchoesChar: [
    'Its caramel latches on to the sear on the {subject}.',
    'Caramel malt works like a glaze on the charred bits of the {subject}.',
  ],
  toastEchoesBrowning: [
    'Toasty malt echoes the best, most browned bits of the {subject}.',
    'The browning on the {subject} and the toast in this malt were made for each other.',
    'With the {subject}, its toasty side comes forward and makes the whole plate taste deeper.',
  ],
  smokeEchoesSmoke: [
    'Smoke meets smoke with the {subject}, and oddly both come out mellower.',
    'It could have come out of the same smokehouse as the {subject}.',
  ],
  roastMeetsSmoke: [
    'Dark malt stands up to the smoke in the {subject}.',
    'The smoke in the {subject} settles comfortably into this beer’s roast.',
  ],
  maltDeepensUmami: [
    'Deep malt brings out the savory side of the {subject}.',
    'There’s malt enough here to match the savory depth of the {subject}.',
    'Alongside the {subject}, all that malt acts like a good stock.',
  ],
  citrusBrightensSeafood: [
    'Its citrus does for the {subject} what a wedge of lemon would.',
    'A flash of citrus wakes up the {subject}.',
    'Seafood likes citrus, so this is a natural with the {subject}.',
  ],
  crispnessSparesSeafood: [
    'It’s clean enough to let you taste the {subject}.',
    'A crisp finish freshens up the {subject} and then gets out of the way.',
    'Nothing in this glass will talk over the {subject}.',
  ],
  roastSetsOffBrine: [
    'Roast against the brine of the {subject} sounds wrong until you try it.',
    'Its roast makes the {subject} taste sweeter and more of the sea.',
  ],
  aromaEchoesHerbs: [
    'Its aroma picks out the fresh, green flavors in the {subject}.',
    'There’s something of the herb garden in it, which suits the {subject}.',
    'The greener notes in the {subject} find an echo in the glass.',
  ],
  earthEchoesEarth: [
    'It has an earthy streak that meets the one in the {subject}.',
    'Earthy goes with earthy, so I like it with the {subject}.',
  ],
  nutMeetsEarth: [
    'Nutty malt rounds out the earthiness of the {subject}.',
    'The earthy side of the {subject} gets on well with a nutty beer.',
  ],
  nutEchoesNut: [
    'Its nutty malt doubles the nuttiness of the {subject}.',
    'You’ll find the same nutty note in the glass as in the {subject}.',
  ],
  caramelCoatsNut: [
    'Caramel malt and the nuttiness of the {subject} add up to something like praline.',
    'It wraps the nutty side of the {subject} in caramel.',
  ],
  funkEchoesFunk: [
    'It has enough funk of its own to keep up with the {subject}.',
    'A little barnyard in the glass suits the pungency of the {subject}.',
  ],
  darkFruitTamesFunk: [
    'Its dark fruit does the job of figs or chutney beside the {subject}.',
    'Dark fruit softens the pungency of the {subject} beautifully.',
  ],
  darkFruitSaucesBrowning: [
    'Its dark fruit works like a plum sauce for the {subject}.',
    'Dark fruit gives the {subject} what a good red wine would.',
  ],
  chocolateEchoesCocoa: [
    'Chocolate in the malt runs straight into the {subject}, and it’s hard to tell where one stops.',
    'With the {subject} it’s cocoa on cocoa, and nobody has ever complained.',
    'Its own cocoa note deepens the {subject}.',
  ],
  fruitLiftsCocoa: [
    'Its fruit works like a sauce for the cocoa in the {subject}.',
    'Its fruit turns the {subject} into something out of a fancy gift box.',
  ],
  caramelEchoesCaramel: [
    'Its caramel malt picks up the cooked sugar in the {subject}.',
    'There’s toffee in the glass to answer the {subject}.',
    'Caramel meets caramel when you pour this with the {subject}.',
  ],
  fruitEchoesFruit: [
    'Its own fruitiness makes the {subject} taste riper and brighter.',
    'There’s fruit in the glass to carry on where you leave off with the {subject}.',
    'A fruity beer flatters the {subject}, and this one has plenty to give.',
  ],
};
