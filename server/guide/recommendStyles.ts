import { STYLES } from '@/content/styles';
import type { Recommendation } from '@/data/guide/contract';

import {
  isOrderUnmet,
  listConstraints,
  listDiets,
  listRelaxedQualityIds,
} from './filtering/constraints';
import { filterStyles } from './filtering/filterStyles';
import { readRequest } from './reading/readRequest';
import { readPalate, scoreJournal } from './scoring/journal';
import { isOpenRequest, scoreRequest } from './scoring/scoreRequest';
import { selectPicks } from './scoring/selectPicks';
import { composeReasons } from './speaking/composeReasons';
import { sumBy } from './taste/measures';
import type { GuideQuery } from './types';

/** Runs every stage after screening. The same query always gives the same recommendations. */
export function recommendStyles({ text, entries, styleIds }: GuideQuery): Recommendation[] {
  const reading = readRequest(text);
  const offeredIds = new Set(styleIds);
  const offeredStyles = STYLES.filter(({ id }) => offeredIds.has(id));
  const { styles, concessions } = filterStyles(offeredStyles, listConstraints(reading));
  const palate = readPalate(reading.isUnderstood ? entries : []);

  const scoredStyles = styles.map((style) => {
    const evidence = [...scoreRequest(style, reading), ...scoreJournal(style, palate, reading)];
    return { style, evidence, score: sumBy(evidence, ({ points }) => points) };
  });

  return composeReasons(selectPicks(scoredStyles, isOpenRequest(reading)), {
    seedText: text,
    isUnderstood: reading.isUnderstood,
    diets: listDiets(reading),
    concessions: isOrderUnmet(reading, styles) ? [...concessions, 'the style'] : concessions,
    relaxedQualityIds: listRelaxedQualityIds(reading),
    lacksJournal:
      reading.intents.has('next') &&
      isOpenRequest(reading) &&
      palate.ratedStyles.length + palate.opinions.size === 0,
  });
}
