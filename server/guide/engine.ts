import { hasKnownTerm } from './reading/readRequest';
import { recommendStyles } from './recommendStyles';
import { createScreener } from './screening/screener';
import type { GuideEngine } from './types';

export async function createGuideEngine(): Promise<GuideEngine> {
  const screener = await createScreener();
  return {
    async answer(query) {
      const decline = await screener.screenText(query.text, { hasKnownTerm });
      if (decline) return { declined: true, message: decline.message };
      return { recommendations: recommendStyles(query) };
    },
    close: () => screener.close(),
  };
}
