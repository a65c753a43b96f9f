import { foldText } from '@/data/text';

import { IMPORT_FIELDS, type ImportField } from './types';

const MAX_HEADER_LENGTH = 80;

function splitWords(text: string): string[] {
  return foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/\p{L}+|[★⭐]/gu) ?? [];
}

/** English, German, Dutch, French and Spanish. Of two matching columns, the earlier word wins. */
const FIELD_WORDS: Record<ImportField, string[]> = {
  beer: splitWords(`beername beer beers biername biernaam bier biere bieren biertje bières cerveza
    cervezas brew name naam nom nombre drink beverage getränk product produkt produit producto
    bezeichnung title titel item`),
  brewery: splitWords(`breweryname brewery breweries brewer brewers brauerei brauer brouwerij
    brouwer brasserie brasseur cervecería cervecera cervecero producer manufacturer maker
    hersteller producent fabricant fabricante brand marke merk marque marca company`),
  style: splitWords(`beerstyle beertype substyle style styles bierstil biersorte stil sorte
    bierstijl biersoort stijl estilo type typ bierart art soort tipo kind variety category
    kategorie categorie categoría`),
  rating: splitWords(`ratingscore myrating myscore rating ratings score stars star ★ ⭐ bewertung
    wertung sterne beoordeling waardering cijfer sterren notation évaluation étoiles puntuación
    valoración calificación puntaje estrellas points punkte punten puntos grade mark marks rate
    rated overall`),
  date: splitWords(`date datum fecha tasted tried drank drunk sampled consumed getrunken probiert
    verkostet verkostungsdatum gedronken geproefd proefdatum dégustée when wann wanneer quand
    cuándo createdat created datetime timestamp zeitstempel tijdstempel horodateur added logged`),
  note: splitWords(`notes tastingnotes comment comments notizen notiz kommentar kommentare
    bemerkung bemerkungen anmerkung anmerkungen notitie notities proefnotities opmerking
    opmerkingen commentaar commentaire commentaires remarque remarques avis notas comentario
    comentarios observaciones note nota review remarks thoughts impression impressions verdict
    opinion fazit description beschreibung omschrijving descripción memo`),
};

const OWNER_WORDS = new Set(splitWords('my own personal user your mein meine mijn ma mon mes mi'));
const FILLER_WORDS = new Set(
  splitWords('the of on at am op which what full and und en et y de des du d la le del van het'),
);
/** Words that qualify a beer or brewery without naming another field, as in "Beers tried". */
const NAME_QUALIFIERS = new Set(
  splitWords('name names naam nom nombre tasted tried drank drunk sampled'),
);
/** Words that turn a header into something else: "GlobalRating", "brewery_url", "Purchase date". */
const EXCLUDED_WORDS = new Set(
  splitWords(`global weighted average avg mean community public untappd ratebeer beeradvocate ba rb
    durchschnitt gemiddelde moyenne promedio id url link count number total country city state
    location region address website land pays país serving glass container package purchase
    purchased bought brewed bottled bottling canned expiry expiration best updated modified
    venue abv ibu`),
);

/** `rank` orders the columns that match one field; the lowest wins. */
type HeaderMatch = { field: ImportField; rank: number; isPartial?: boolean };

const OWNER_RANK = -1000;
const PARTIAL_MATCH_RANK = 100;
/** A header with words of several fields belongs to the first of these: "Beer rating date". */
const PARTIAL_MATCH_ORDER = ['date', 'note', 'rating', 'style', 'brewery'] as const;

function findField(word: string): ImportField | undefined {
  return IMPORT_FIELDS.find((field) => FIELD_WORDS[field].includes(word));
}

function getKeywords(words: string[]): string[] {
  const keywords = [...new Set(words)].filter(
    (word) => !FILLER_WORDS.has(word) && !OWNER_WORDS.has(word),
  );
  const unqualified = keywords.filter((word) => !NAME_QUALIFIERS.has(word));
  return unqualified.length > 0 ? unqualified : keywords;
}

/** Returns the order that a header such as "Brewery - Beer" states. */
export function findHeaderNameLayout(header: string): 'breweryFirst' | 'beerFirst' | undefined {
  const fields = getKeywords(splitWords(header)).map(findField).join(' ');
  if (fields === 'brewery beer') return 'breweryFirst';
  return fields === 'beer brewery' ? 'beerFirst' : undefined;
}

export function matchHeader(header: string): HeaderMatch | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return undefined;
  if (findHeaderNameLayout(header)) return { field: 'beer', rank: PARTIAL_MATCH_RANK };
  if (/^\s*(brewed|made)[\s_]?by\s*$/i.test(header)) return { field: 'brewery', rank: 0 };

  const words = splitWords(header);
  const isOwned = words.some((word) => OWNER_WORDS.has(word));
  if (!isOwned && words.some((word) => EXCLUDED_WORDS.has(word))) return undefined;

  const keywords = getKeywords(splitWords(header.replace(/(.)[([].*/s, '$1')));
  // "My name" and "user_name" name a person.
  if (isOwned && keywords.every((word) => NAME_QUALIFIERS.has(word))) return undefined;
  const fields = keywords.map(findField);
  // "Brewery type" is no beer style.
  if (fields.includes('brewery') && fields.includes('style')) return undefined;

  const isPartial = keywords.length > 1;
  const field = isPartial ? PARTIAL_MATCH_ORDER.find((name) => fields.includes(name)) : fields[0];
  if (!field) return undefined;
  const baseRank = (isOwned ? OWNER_RANK : 0) + (isPartial ? PARTIAL_MATCH_RANK : 0);
  return {
    field,
    isPartial,
    rank: baseRank + FIELD_WORDS[field].findIndex((word) => keywords.includes(word)),
  };
}

/** Partial matches count only beside a beer header, since "Old Mill Brewery" is one too. */
export function countHeaderFields(cells: readonly string[]): number {
  const matches = cells.flatMap((cell) => matchHeader(cell) ?? []);
  const hasBeer = matches.some((match) => match.field === 'beer');
  const countedMatches = hasBeer ? matches : matches.filter((match) => !match.isPartial);
  return new Set(countedMatches.map((match) => match.field)).size;
}

/** Finds the column called `name`, ignoring case, spaces and punctuation. */
export function findColumnIndex(headers: readonly string[], name: string): number | null {
  const key = splitWords(name).join('');
  const index = headers.findIndex((header) => splitWords(header).join('') === key);
  return index >= 0 ? index : null;
}
