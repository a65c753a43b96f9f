import { hasKnownTerm, isFullyKnown, isUnreadable } from './reading/readRequest';
import { recommendStyles } from './recommendStyles';
import { createScreener } from './screening/screener';
import { UNREADABLE_MESSAGE } from './speaking/notices';
import type { GuideEngine } from './types';

export async function createGuideEngine(): Promise<GuideEngine> {
  const screener = await createScreener();
  return {
    async answer(query) {
      const decline = await screener.screenText(query.text, { hasKnownTerm, isFullyKnown });
      const isUnsafe = decline && decline.reason !== 'offTopic';
      if (!isUnsafe && isUnreadable(query.text))
        return { declined: true, message: UNREADABLE_MESSAGE };
      if (decline) return { declined: true, message: decline.message };
      return { recommendations: recommendStyles(query) };
    },
    close: () => screener.close(),
  };
}
