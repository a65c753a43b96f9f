import type { StyleId } from '../styleIds';

/**
 * Comma-separated beers that search recognizes besides each style's `examples`. A brewery's name
 * alone is listed under the style of its best-known beer.
 */
export const FAMOUS_BEERS: Partial<Record<StyleId, string>> = {
  'american-lager':
    'Bud, Busch, PBR, Miller Genuine Draft, Rolling Rock, Old Milwaukee, Schlitz, Hamm’s, ' +
    'Lone Star, Rainier, Narragansett, Molson Canadian, Labatt Blue, Moosehead, Kokanee',
  'international-pale-lager':
    'Asahi, Stella Artois, Carlsberg, Corona, Modelo Especial, Pacífico, Tecate, Sol, ' +
    'Dos Equis, Sapporo, Kirin Ichiban, Tsingtao, Tiger, Singha, Chang, Kingfisher, Cobra, ' +
    'San Miguel, Estrella Damm, Estrella Galicia, Mahou, Cruzcampo, Madrí, Super Bock, Sagres, ' +
    'Birra Moretti, Kronenbourg 1664, Amstel, Grolsch, Tuborg, Jupiler, Foster’s, Carling, ' +
    'Tennent’s, Harp, Red Stripe, Efes, Mythos, Tyskie, Żywiec, Baltika, Brahma, Skol, Quilmes, ' +
    'Cusqueña, Castle Lager, Tusker, Bintang, Beerlao, Cass, Victoria Bitter, XXXX Gold, ' +
    'Steinlager, Kona Longboard',
  'czech-pilsner':
    'Budvar, Czechvar, Plzeňský Prazdroj, Kozel, Krušovice, Bernard, Radegast, Svijany, ' +
    'Gambrinus',
  'german-pils':
    'Beck’s, Warsteiner, Krombacher, Radeberger, Veltins, König Pilsener, Flensburger, Holsten, ' +
    'Hasseröder, Trumer Pils, Firestone Walker Pivo, North Coast Scrimshaw',
  'munich-helles':
    'Augustiner, Hofbräu, Spaten, Löwenbräu, Tegernseer Hell, Paulaner Münchner Hell, ' +
    'Bayreuther Hell, Camden Hells, Stiegl Goldbräu, Gösser',
  'vienna-lager': 'Sam Adams, Brooklyn Lager, Great Lakes Eliot Ness',
  marzen: 'Spaten Oktoberfest, Samuel Adams Octoberfest',
  'munich-dunkel': 'König Ludwig Dunkel, Warsteiner Dunkel',
  schwarzbier: 'Xingu, New Belgium 1554, Asahi Black',
  rauchbier: 'Schlenkerla Märzen',
  doppelbock:
    'Andechser Doppelbock, Augustiner Maximator, Tröegs Troegenator, Weltenburger Asam Bock',
  hefeweizen:
    'Weihenstephaner, Paulaner, Erdinger, Schneider Weisse, Maisel’s Weisse, Schöfferhofer, ' +
    'Ayinger Bräuweisse, Benediktiner, Live Oak Hefeweizen',
  dunkelweizen: 'Franziskaner Dunkel',
  witbier:
    'Blue Moon, Shock Top, Celis White, Blanche de Bruxelles, Blanche de Chambly, ' +
    'Hitachino Nest White Ale, Avery White Rascal, Einstök White Ale',
  'american-wheat': '3 Floyds Gumballhead, Samuel Adams Summer Ale',
  'american-pale-ale':
    'Sierra Nevada, Beavertown Gamma Ray, Half Acre Daisy Cutter, Toppling Goliath Pseudo Sue, ' +
    'SweetWater 420, Little Creatures Pale Ale, BrewDog Dead Pony Club, 3 Floyds Alpha King',
  kolsch: 'Sion Kölsch, Päffgen Kölsch, Sünner Kölsch, Mühlen Kölsch',
  'english-bitter':
    'Fuller’s, Sharp’s Doom Bar, Bass, Boddingtons, Old Speckled Hen, John Smith’s, Tetley’s, ' +
    'Marston’s Pedigree, Adnams Southwold, Shepherd Neame Spitfire, Bombardier, ' +
    'St Austell Tribute, Black Sheep',
  'american-ipa':
    'BrewDog, Stone, Dogfish Head 60 Minute IPA, Ballast Point Sculpin, Cigar City Jai Alai, ' +
    'Sierra Nevada Torpedo, Sierra Nevada Celebration, Russian River Blind Pig, ' +
    'Founders Centennial IPA, Goose Island IPA, Bear Republic Racer 5, ' +
    'Firestone Walker Union Jack, Deschutes Fresh Squeezed, New Belgium Voodoo Ranger, ' +
    'Maine Lunch, BrewDog Elvis Juice, Thornbridge Jaipur',
  'hazy-ipa':
    'BrewDog Hazy Jane, Trillium Congress Street, Firestone Walker Mind Haze, ' +
    'The Alchemist Focal Banger, Other Half Green City, Toppling Goliath King Sue',
  'double-ipa':
    'Stone Ruination, Lawson’s Sip of Sunshine, Lagunitas Maximus, Avery Maharaja, ' +
    'Elysian Space Dust',
  'session-ipa':
    'Firestone Walker Easy Jack, Stone Go To IPA, Dogfish Head Slightly Mighty, ' +
    'Bell’s Light Hearted',
  'black-ipa': '21st Amendment Back in Black',
  'english-ipa': 'Meantime IPA, Marston’s Old Empire, Worthington’s White Shield',
  'american-amber-ale': 'North Coast Red Seal, BrewDog 5AM Saint',
  'irish-red-ale': 'Murphy’s Irish Red, Franciscan Well Rebel Red, Great Lakes Conway’s',
  altbier: 'Schlüssel Alt, Frankenheim Alt, Schlösser Alt, Alaskan Amber',
  'brown-ale': 'Newkie Brown',
  'dark-mild': 'Banks’s Mild',
  'wee-heavy': 'Belhaven Wee Heavy, McEwan’s Champion, Gordon Scotch Ale',
  'barley-wine': 'Anchor Old Foghorn, Firestone Walker Sucaba',
  'american-porter': 'Anchor Porter, Sierra Nevada Porter, Bell’s Porter',
  'baltic-porter': 'Baltika 6, Jack’s Abby Framinghammer, Põhjala Öö, Komes Porter',
  'irish-stout': 'Guinness, Murphy’s, BrewDog Black Heart',
  'milk-stout': 'Samuel Adams Cream Stout, Belching Beaver Peanut Butter Milk Stout',
  'oatmeal-stout': 'Rogue Shakespeare Stout, Firestone Walker Velvet Merlin, New Holland The Poet',
  'imperial-stout':
    'Founders Breakfast Stout, Kentucky Breakfast Stout, BCBS, Great Divide Yeti, ' +
    '3 Floyds Dark Lord, AleSmith Speedway Stout, Deschutes The Abyss, Bell’s Expedition Stout, ' +
    'Firestone Walker Parabola, Brooklyn Black Chocolate Stout, Sierra Nevada Narwhal, ' +
    'New Holland Dragon’s Milk, Cigar City Hunahpu’s, Prairie Bomb, Omnipollo Noa',
  'belgian-blond': 'Leffe, Grimbergen, Maredsous Blonde, Brugse Zot, Val-Dieu Blonde',
  dubbel:
    'Chimay Première, Chimay Rouge, Rochefort 6, Leffe Brune, Grimbergen Dubbel, ' +
    'Maredsous Brune, Ommegang Abbey Ale, Corsendonk Pater',
  tripel:
    'Westmalle, Chimay Cinq Cents, Chimay Blanche, Victory Golden Monkey, Straffe Hendrik, ' +
    'Allagash Curieux, Unibroue La Fin du Monde',
  quadrupel:
    'Rochefort, St. Bernardus, Rochefort 8, Chimay Grande Réserve, Chimay Bleue, Westy 12, ' +
    'La Trappe Quadrupel, Gulden Draak, Gouden Carolus, Delirium Nocturnum, Kasteel Donker, ' +
    'Ommegang Three Philosophers, Struise Pannepot, Unibroue Trois Pistoles',
  saison: 'Fantôme, Brooklyn Sorachi Ace, Hill Farmstead Arthur',
  'biere-de-garde': 'Trois Monts, Castelain, Gavroche',
  'berliner-weisse': 'Dogfish Head Festina Pêche, Creature Comforts Athena, Schneeeule Marlene',
  gose: 'Sierra Nevada Otra Vez',
  gueuze:
    'Cantillon, Drie Fonteinen, Boon Mariage Parfait, Lindemans Cuvée René, Girardin, ' +
    'Oud Beersel, Hanssens',
  'fruit-lambic':
    'Lindemans, Lindemans Pêcheresse, Cantillon Fou’ Foune, Timmermans, Mort Subite, ' +
    'Belle-Vue Kriek',
  'flanders-red': 'Rodenbach, Monk’s Café, Vichtenaar',
};

/** Comma-separated beers whose own style is outside the catalog, by the nearest style in it. */
export const CLOSEST_FAMOUS_BEERS: Partial<Record<StyleId, string>> = {
  'american-lager':
    'Bud Light, Coors Light, Miller Lite, Michelob Ultra, Natural Light, Keystone Light, ' +
    'Colt 45, Olde English 800',
  'german-pils': 'Tipopils',
  'munich-helles': 'Augustiner Edelstoff, DAB, Great Lakes Dortmunder Gold',
  'vienna-lager': 'Yuengling, Negra Modelo',
  'munich-dunkel': 'Kozel Černý, Kozel Dark, U Fleků, Budvar Dark, Shiner Bock',
  doppelbock: 'Einbecker Ur-Bock, Samichlaus',
  dunkelweizen: 'Schneider Aventinus, Weihenstephaner Vitus, Erdinger Pikantus',
  witbier: 'Kronenbourg 1664 Blanc',
  'american-wheat': 'Hell or High Watermelon, Leinenkugel’s Summer Shandy',
  'american-pale-ale': 'Stone & Wood Pacific Ale, Balter XPA, Coopers Pale Ale',
  'blonde-ale':
    'Genesee Cream Ale, New Glarus Spotted Cow, Hop Back Summer Lightning, Coopers Sparkling Ale',
  'english-bitter': 'Fuller’s ESB, Greene King Abbot Ale, Hobgoblin, De Koninck, Palm',
  'hazy-ipa': 'Deya Steady Rolling Man',
  'double-ipa': 'Pliny the Younger, Dogfish Head 120 Minute IPA, Arrogant Bastard',
  'english-ipa': 'Greene King IPA, Deuchars IPA',
  'american-amber-ale':
    'New Belgium Fat Tire, Anchor Steam, Tröegs Nugget Nectar, Southern Tier Pumking',
  'irish-red-ale': 'Killian’s Irish Red, Caffrey’s, Belhaven Scottish Ale, McEwan’s Export',
  'brown-ale':
    'Big Sky Moose Drool, Brooklyn Brown Ale, Cigar City Maduro, Mann’s Brown Ale, ' +
    'Rogue Hazelnut Brown Nectar',
  'dark-mild': 'Sarah Hughes Dark Ruby',
  'wee-heavy': 'Innis & Gunn',
  'barley-wine':
    'Theakston Old Peculier, Fuller’s Vintage Ale, Robinsons Old Tom, North Coast Old Stock Ale',
  'american-porter': 'Alaskan Smoked Porter, Deschutes Obsidian',
  'irish-stout': 'Guinness Foreign Extra Stout, Coopers Best Extra Stout',
  'milk-stout': 'Dragon Stout, Lion Stout',
  'belgian-blond': 'Westmalle Extra, Chimay Dorée, Taras Boulba',
  tripel: 'Duvel, Delirium, Delirium Tremens, La Chouffe, Piraat, Kwak, North Coast PranQster',
  saison: 'Orval, Goose Island Sofie',
  gose: 'Dogfish Head SeaQuench',
  'fruit-lambic':
    'Liefmans Fruitesse, New Glarus Belgian Red, Früli, Founders Rübæus, Kasteel Rouge, ' +
    'Delirium Red',
  'flanders-red':
    'Liefmans Goudenband, New Belgium La Folie, Petrus, Bourgogne des Flandres, ' +
    'Russian River Supplication, Russian River Consecration',
};
