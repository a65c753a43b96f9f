import type { StyleId } from '../styleIds';

/**
 * Spellings, abbreviations and translations of the words in style names. Each key is a
 * space-separated list of terms, and each value a comma-separated list of spellings that mean all
 * of them. Spaces inside a spelling are not significant. Origin terms come from `ORIGIN_SYNONYMS`.
 */
export const SPELLINGS_BY_TERMS: Record<string, string> = {
  ale: 'ales, ale or lager, lager or ale',
  usa: 'North American',
  belgium: 'Belge, Belgo, Belgisch, belga',
  beer: 'bier, bière, birra, cerveza, cerveja, pivo, piwo, olut',
  lager: 'lagerbier, lageröl',

  pale: 'chiara, clara, jasne, ljus, lys',
  blonde: 'blond, golden, gold, bionda, rubia, dorada, dorée',
  amber: 'ambrée, ambrata, ámbar, copper, bernstein',
  red: 'rood, rouge, rousse, rossa, roja, rot, rotes',
  brown: 'braun, bruna',
  dark: 'donker, scura, oscura, obscura, escura, ciemne, mörk, tumma, foncée',
  black: 'noire, nera, negra, preta, zwart, czarne',
  smoked: 'smoke, smoky, smokey, fumée, ahumada, affumicata',
  strong: 'forte, sterk, stark, mocne, fuerte, high gravity, super strength',
  imperial: 'double, imp, dbl, doppel, doble, doppio, impériale, imperialny',
  light: 'lite, leicht, leichte, leichtes, low cal, low calorie, low carb, lo cal',
  session: 'sessionable, mid strength',
  hazy: 'haze, juicy, juice, New England, NE, Northeast, Northeastern, East Coast, Vermont',
  westcoast: 'West Coast, WC',
  newzealand: 'New Zealand, NZ',
  australian: 'Australia, Aussie, Australasian',
  euro: 'European, continental',
  munich: 'Münchner, Münchener, München',
  bavarian: 'Bavaria, bayerisch, bayrisch, bayerisches',
  vienna: 'Wiener, Viennese, Viena',
  flanders: 'Flemish, Vlaams, Vlaamse, Flandres',
  ddh: 'double dry hopped, double dry hop, triple dry hopped, TDH',
  hoppy: 'hopped, dry hopped, dry hop',
  freshhop: 'fresh hop, wet hop, fresh hopped, wet hopped, green hop',
  barrel: 'barrel aged, BA, wood aged, oak aged, cask aged',
  'bourbon barrel': 'BBA',
  fruit: 'fruited, fruity, fruitée, Frucht',
  cherry: 'cerise, Kirsch',
  oatmeal: 'oat, oats, avena',
  milk: 'lactose, latte',
  coffee: 'espresso, café, mocha, java',
  chocolate: 'choc, choco, cacao, double chocolate, triple chocolate, white chocolate',
  spiced: 'spice, herbed, herb',
  christmas: 'Xmas, holiday, jul, juleøl, Navidad',
  noel: 'kerst, kerstbier',
  pumpkin: 'yam, squash',
  abbey: 'abbaye, abdij, abdijbier, abbazia, abadía, Trappist, Trappiste, monastic',
  farmhouse: 'fermière',
  'table beer': 'tafelbier, bière de table, small beer',
  shilling: 'bob',

  pilsner: 'pils, pilsener, pilsen',
  helles: 'hell, heller, Urhell',
  'dunkel dark': 'dunkel, dunkles, dunkler, dunkle',
  schwarzbier: 'schwarz, schwarzes, black beer, cerveza negra',
  marzen: 'Märzenbier',
  oktoberfest: 'Oktoberfestbier, Octoberfest, Oktober, Ofest',
  festbier: 'fest, fest beer',
  kellerbier: 'Keller, ungespundet',
  zwickelbier: 'Zwickel, Zwickl',
  rauchbier: 'Rauch',
  bock: 'bok, bockbier, bokbier, koźlak',
  maibock: 'lentebok, lentebock, meibok',
  eisbock: 'ice bock, ijsbok, freeze distilled',
  'czechia pilsner': 'bo pils, Plzeň, plzeňské, plzeňský',
  'czechia lager': 'ležák, dvanáctka, jedenáctka',
  'czechia pale lager': 'světlý, světlé',
  'czechia amber lager': 'polotmavý, polotmavé, jantar, řezané',
  'czechia dark lager': 'tmavý, tmavé',
  'czechia black lager': 'černý, černé',
  maltliquor: 'malt liquor',
  radler: 'Alster, Alsterwasser, panaché',

  wheat: 'weiten, tarwe, blé, trigo, frumento, pszeniczne, pšeničné, veteöl, hvedeøl, wheaten',
  weizen: 'hefe, hef, hefeweizen, hefeweissbier, weiss, weisse, weissbier, weizenbier, weisses',
  'dark weizen': 'Dunkelweizen',
  'weizen bock': 'Weizenbock, wheat bock',
  kristallweizen: 'Kristall, Kristal, Kristalweizen, crystal wheat',
  witbier: 'wit, witte, blanche, bianca, blanca',

  ipa: 'India Pale Ale, India Pale, Indian Pale Ale',
  'imperial ipa': 'DIPA, IIPA, 2IPA, 2xIPA',
  'tripel ipa': 'TIPA, IIIPA',
  'quadrupel ipa': 'QIPA',
  'hazy ipa': 'NEIPA',
  'hazy imperial ipa': 'NEDIPA, DNEIPA, NEIIPA',
  'hazy pale ale': 'NEPA, NEAPA',
  'westcoast ipa': 'WCIPA',
  'black ipa': 'BIPA',
  'usa ipa': 'AIPA',
  'ipa lager': 'IPL',
  'usa pale ale': 'APA',
  'newzealand pale ale': 'NZPA',
  'extra pale ale': 'XPA',
  'india session ale': 'ISA',
  'cascadian dark ale': 'CDA, Cascadian',
  'russian imperial stout': 'RIS',
  'imperial stout': 'impy',
  'foreign extra stout': 'FES',
  'belgium dark strong ale': 'BDSA, BSDA',
  'belgium blonde strong ale': 'BGSA, BSGA',
  'italian grape ale': 'IGA',
  baltic: 'bałtycki, baltique, báltica',

  altbier: 'alt',
  dusseldorf: 'Düsseldorfer',
  cologne: 'Köln, Kölner',
  barleywine: 'barley wine',
  wheatwine: 'wheat wine',
  ryewine: 'rye wine',
  weeheavy: 'wee heavy',
  tripel: 'triple, trippel',
  quadrupel: 'quad, quadruple',
  saison: 'seizoen',
  sour: 'soured, sauer, acide, ácida, zuur, kwaśne',
  berliner: 'Berliner Weisse, Berliner Weiss, Berliner Weissbier',
  gueuze: 'geuze, gueze',
  lambic: 'lambiek, lambik',
  framboise: 'frambozen, framboos',
  brett: 'Brettanomyces, bretted',
  spontaneous: 'spontaneously, spontan',
  coolship: 'koelschip',
  mixedfermentation: 'mixed fermentation, mixed ferm, mixed culture',
  'oud bruin': 'oudbruin',
  oud: 'oude, vieille',
};

/** Descriptions that are too loose to display as aliases, by the style that they default to. */
export const GENERIC_NAMES: Partial<Record<StyleId, string>> = {
  'american-lager': 'Light Beer, Ice Lager, Corn Lager',
  'international-pale-lager': 'Lager, International Lager, Rice Beer',
  'czech-pilsner': 'Výčepní',
  'munich-helles': 'German Lager, Munich Lager, Export Lager, Dortmunder, Export Beer, Vollbier',
  'vienna-lager': 'Mexican Dark Lager',
  schwarzbier: 'Dark Pilsner',
  rauchbier: 'Smoked Helles, Smoked Bock, Smoked Doppelbock, Smoked Weizen, Smoked Wheat',
  doppelbock: 'Strong Dark Lager',
  dunkelweizen: 'Dark German Wheat, Dark American Wheat, Amber Weizen, Weizen Eisbock',
  'american-pale-ale': 'Strong Pale Ale',
  kolsch: 'German Ale',
  'english-bitter': 'English Ale, English Amber Ale, Pub Ale',
  'american-ipa': 'West Coast Ale, Hoppy Ale',
  'hazy-ipa': 'Hazy Ale, Milkshake Ale, DDH Ale',
  'session-ipa': 'Session Ale, Small IPA',
  'black-ipa': 'Black Ale, India Dark Ale',
  'american-amber-ale': 'Common Beer, Steam Lager, Hoppy Red Ale, Pumpkin Beer, Spiced Beer',
  'wee-heavy': 'Strong Scottish Ale',
  'barley-wine': 'Winter Beer, Christmas Beer, Vintage Ale, English Strong Ale',
  'baltic-porter': 'Baltic Beer, Strong Porter',
  'imperial-stout': 'Russian Stout, Russian Imperial, Strong Stout',
  'belgian-blond': 'Abbey Single, Belgian Amber Ale',
  dubbel: 'Abbey Brown, Abbey Dark',
  tripel: 'Strong Golden Ale',
  quadrupel: 'Strong Dark Ale, Belgian Strong Brown Ale',
  'biere-de-garde': 'Garde, French Ale, French Amber Ale',
  'berliner-weisse': 'Sour Weizen, Tart Ale',
  gueuze: 'Belgian Sour, Wild Sour, Barrel Sour, Mixed Fermentation, Foeder Beer',
  'fruit-lambic': 'Peach Lambic, Apricot Lambic, Strawberry Lambic, Grape Lambic, Cherry Beer',
  'flanders-red': 'Flanders Ale, Belgian Red Ale',
};

/** Spellings that name the style of any compound that ends in them: "Weihnachtsbock". */
export const COMPOUND_HEADS =
  'bock, bok, pils, weizen, weisse, weissbier, dunkel, helles, marzen, kolsch, stout, tripel, lambic';

/** Drinks that are not beer, whatever else the name says. */
export const NON_BEER_DRINKS =
  'cider, cidre, sidra, cyder, Apfelwein, applewine, scrumpy, perry, poiré, mead, melomel, ' +
  'metheglin, cyser, pyment, hydromel, braggot, bochet, seltzer, kombucha, makgeolli, kvass, ' +
  'chicha, tepache, pulque, alcopop, malt beverage, hard tea, hard lemonade, hard soda, ' +
  'spirits, liqueur, schnapps, cask whisky, cask whiskey, cask finish';

/** Drinks that are not beer but also flavor one, as in "Bourbon Stout". */
export const FLAVORING_DRINKS =
  'wine, vin, vino, Wein, champagne, prosecco, cava, port, sherry, vermouth, riesling, ' +
  'chardonnay, pinot, merlot, cabernet, sauvignon, shiraz, rioja, bordeaux, sangria, sake, ' +
  'soju, shochu, spirit, liquor, whisky, whiskey, bourbon, scotch, rye, single malt, ' +
  'gin, rum, vodka, tequila, mezcal, brandy, cognac, pisco, amaretto, amaro, crème, ' +
  'triple sec, cocktail, margarita, cooler, soda, cola, lemonade, tea, water, root beer, ' +
  'ginger beer, ginger ale, birch beer';

/** Words that neither describe a beer nor separate the words that do. */
export const STOP_WORDS =
  'a, an, and, or, of, the, with, from, in, on, de, du, des, la, le, style, styled, type, other, ' +
  'traditional, classic, contemporary, historical, specialty, craft, brewing, brewery, brewed, ' +
  'premium, seasonal, company, co, bottle, can, pint, ABV, IBU, alc, vol, alcohol, flavor, flavour, flavored, ' +
  'flavoured, aroma, note, taste, like, something, very, but, for, what, goes with, pairs with, ' +
  'gluten free, alcohol free';
