import { foldText } from '@/data/text';

import type { ImportField } from './types';

export function splitHeaderWords(text: string): string[] {
  const spacedText = text.replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(spacedText).match(/\p{L}[\p{L}\p{M}]*|[★⭐]/gu) ?? [];
}

function createWordSet(text: string): ReadonlySet<string> {
  return new Set(splitHeaderWords(text));
}

const TENTATIVE_DATE_WORDS = `data tasted tried drank drunk sampled consumed opened had rated
  reviewed getrunken probiert verkostet gedronken geproefd dégustée when wann wanneer quand cuándo
  day time`;
const TENTATIVE_RATING_WORDS = 'rated scale total overall';
const RECORD_DATE_WORDS =
  'createdat created timestamp zeitstempel tijdstempel horodateur added logged entered';
const SUBSCORE_NAMES =
  'appearance look aroma smell nose taste flavor flavour palate mouthfeel feel';

/** Of two columns that match a field, the one with the earlier word wins. */
export const FIELD_WORDS: Record<ImportField, string[]> = {
  beer: splitHeaderWords(`beername beer beers biername biernaam bier biere bieren biertje bières
    cerveza cervezas birra cerveja pivo piva piwo piwa öl пиво ビール名 ビール brew name naam nom
    nombre nome název nazwa namn navn название drink beverage getränk product produkt produit
    producto bezeichnung title titel item`),
  brewery: splitHeaderWords(`breweryname brewery breweries brewer brewers brauerei brauer brouwerij
    brouwer brasserie brasseur cervecería cervecera cervecero birrificio cervejaria pivovar browar
    bryggeri пивоварня 醸造所 producer manufacturer maker hersteller producent fabricant fabricante
    brand marke merk marque marca company`),
  style: splitHeaderWords(`beerstyle beertype substyle style styles bierstil biersorte stil sorte
    bierstijl biersoort stijl estilo stile styl стиль スタイル type typ bierart art soort tipo kind
    variety category kategorie categorie categoría`),
  rating: splitHeaderWords(`ratingscore myrating myscore rating ratings score stars star ★ ⭐
    gesamtnote gesamtwertung gesamtbewertung eindcijfer
    bewertung wertung sterne beoordeling waardering cijfer sterren notation évaluation étoiles
    puntuación valoración calificación puntaje estrellas voto valutazione avaliação hodnocení ocena
    betyg karakter оценка 評価 totalscore totalpoints finalscore points punkte punten puntos grade
    mark marks rate ${TENTATIVE_RATING_WORDS}`),
  date: splitHeaderWords(`tastingdate date datum fecha dato дата 日付 verkostungsdatum proefdatum
    datetime ${TENTATIVE_DATE_WORDS} ${RECORD_DATE_WORDS}`),
  note: splitHeaderWords(`tastingnotes notes comment comments notizen notiz kommentar kommentare
    bemerkung bemerkungen anmerkung anmerkungen notitie notities proefnotities opmerking
    opmerkingen commentaar commentaire commentaires remarque remarques avis notas comentario
    comentarios observaciones commento commenti observações poznámka poznámky uwagi komentarz
    комментарий メモ note nota review remarks thoughts impression impressions verdict opinion fazit
    description describe beschreibung omschrijving descripción memo`),
};

/** These name a field only above cells that suit it: "Tried" may hold dates or check marks. */
export const TENTATIVE_WORDS = createWordSet(`${TENTATIVE_DATE_WORDS} ${TENTATIVE_RATING_WORDS}`);

export const SUBSCORE_WORDS = createWordSet(SUBSCORE_NAMES);

/** A column with one of these is the last resort for its field: "Date added", "Aroma score". */
export const SECONDARY_WORDS = createWordSet(
  `${RECORD_DATE_WORDS} ${SUBSCORE_NAMES} cellar commercial critic food group pairing ratings`,
);

export const OWNER_WORDS = createWordSet('my own personal user your mein meine mijn ma mon mes mi');

export const FILLER_WORDS = createWordSet(`the of on at am op which what whats is was i ive you have
  being full and und en et y de des du d la le del della da van het`);

/** Words that qualify a beer or brewery without naming another field, as in "Beers tried". */
export const NAME_QUALIFIERS = createWordSet(
  'name names naam nom nombre nome název nazwa tasted tried drank drunk sampled',
);

/** Words that turn a header into something else: "GlobalRating", "brewery_url", "Purchase date". */
export const EXCLUDED_WORDS = createWordSet(`global weighted average avg mean community public
  untappd ratebeer beeradvocate ba rb durchschnitt gemiddelde moyenne promedio id url link count
  number country city state location region address website land pays país serving glass
  container package purchase purchased bought brewed bottled bottling canned expiry expiration best
  updated modified edited venue abv ibu profilename author`);

/** Words that mark a date as the beer's own instead of the tasting's: "Brew date", "Use by date". */
export const OTHER_DATE_WORDS = createWordSet(`bottle can canning brew batch packaged packaging
  production release released vintage order delivery by bb bbe exp achat péremption embouteillage
  compra caducidad envasado acquisto scadenza validade`);
