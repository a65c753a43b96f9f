import { FLAVOR_NAMES } from '@/content/flavors';
import { searchStyles } from '@/data/search/searchStyles';
import { normalizeText } from '@/data/text';

/** From a negation to the end of its clause. */
const NEGATED_CLAUSE = /\b(no|not|nothing|without|hate|don['’]?t)\b.*?(?=[,.;!?]|\bbut\b|$)/gim;

/** Turns a Guide request into a query for the style search, which matches keywords. */
export function createCatalogQuery(requestText: string): string {
  // The search negates only a single word, so whole negated clauses are dropped.
  const query = normalizeText(requestText.replace(NEGATED_CLAUSE, '').replace(/\bbut\b/gi, ''));
  if (searchStyles(query).length > 0) return query;

  const flavorNames = Object.values(FLAVOR_NAMES)
    .map(normalizeText)
    .filter((name) => ` ${query} `.includes(` ${name} `));
  return flavorNames.length > 0 ? flavorNames.join(' ') : query;
}
