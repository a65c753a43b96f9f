export const ORIGINS = [
  'Belgium',
  'Germany',
  'England',
  'USA',
  'Ireland',
  'Czechia',
  'Austria',
  'Scotland',
  'France',
  'Poland',
  'International',
] as const;

export type Origin = (typeof ORIGINS)[number];

/** Nationalities and alternative spellings that search and the Guide resolve to an origin. */
export const ORIGIN_SYNONYMS: Record<Origin, readonly string[]> = {
  Belgium: ['Belgian', 'Belgique', 'België'],
  Germany: ['German', 'Deutschland', 'Deutsch'],
  England: ['English', 'British', 'Britain', 'Great Britain', 'UK', 'United Kingdom'],
  USA: ['American', 'America', 'US', 'United States'],
  Ireland: ['Irish', 'Éire'],
  Czechia: ['Czech', 'Czech Republic', 'Bohemia', 'Bohemian'],
  Austria: ['Austrian', 'Österreich'],
  Scotland: ['Scottish', 'Scots', 'British', 'Britain', 'Great Britain', 'UK', 'United Kingdom'],
  France: ['French'],
  Poland: ['Polish', 'Polska'],
  International: ['Global', 'Worldwide'],
};
