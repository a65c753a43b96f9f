import type { StyleId } from '@/content/styleIds';

import type { TermList } from './types';

/** What people call the beers of the catalog and of `FAMOUS_BEERS` for short, and a few others. */
export const BEER_NICKNAMES: Partial<Record<StyleId, TermList>> = {
  'american-lager': 'Miller, High Life, Natty Light, Busch Light, Keystone',
  'international-pale-lager': `Stella, Asahi, Peroni, Moretti, Modelo, Estrella, VB, Presidente, Medalla, Hite,
    Mexican beer, Japanese beer, Chinese beer, Thai beer, Asian beer, Italian beer, Spanish beer`,
  'czech-pilsner': 'Urquell',
  'german-pils': 'Prima Pils',
  'vienna-lager': 'Boston Lager, Samuel Adams, Modelo Negra',
  'munich-dunkel': 'Shiner',
  rauchbier: 'Schlenkerla',
  doppelbock: 'Celebrator',
  witbier: 'Allagash',
  'american-pale-ale': 'Zombie Dust, Mirror Pond, Gamma Ray, Daisy Cutter, Pseudo Sue, SNPA',
  'blonde-ale': 'Big Wave, Spotted Cow, 805',
  'english-bitter': 'London Pride, Doom Bar, Timothy Taylor, Speckled Hen',
  'american-ipa':
    'Two Hearted, Punk IPA, Sculpin, Jai Alai, Voodoo Ranger, Lagunitas, BrewDog, Dogfish Head, Elvis Juice',
  'hazy-ipa':
    'Heady Topper, Hazy Little Thing, Tree House, Trillium, Hazy Jane, Juicy Bits, Cloudwater',
  'double-ipa': 'Pliny, Pliny the Elder, Sip of Sunshine, Space Dust, 90 Minute IPA',
  'session-ipa': 'All Day IPA, Founders All Day, Neck Oil',
  'black-ipa': 'Wookey Jack',
  'american-amber-ale': 'Fat Tire, Nugget Nectar',
  'irish-red-ale': 'Killian’s',
  'brown-ale': 'Newcastle, Newcastle Brown, Moose Drool',
  'wee-heavy': 'Dirty Bastard, Old Chub, Skull Splitter',
  'barley-wine': 'Bigfoot, Old Peculier, Old Foghorn',
  'american-porter': 'Black Butte, Edmund Fitzgerald',
  'milk-stout': 'Left Hand',
  'imperial-stout': 'Old Rasputin, Bourbon County, Ten Fidy, KBS, Dragon’s Milk, Dark Lord',
  dubbel: 'Chimay',
  tripel: 'Golden Monkey, Fin du Monde, Delirium, Westmalle',
  quadrupel: 'St. Bernardus, Abt 12, Rochefort, Three Philosophers',
  saison: 'Tank 7',
  'flanders-red': 'Duchesse, La Folie',
};

/** Words in beer names that more often mean a place or a person. */
export const COMMON_PROPER_NOUNS: TermList = `Samuel, Adams, Alaskan, Anderson, Arthur, Athena, Avery, Bastard, Bernard, Birra,
  Blanc, Brooklyn, Bruxelles, Camden, Canadian, Edmund, Elvis, Fitzgerald, Galicia, Gordon, Jaipur,
  Kentucky, London, Maine, Marlene, Miguel, Milwaukee, Nevada, Sarah, Taylor, Thomas`;
