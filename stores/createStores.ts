import type { TrackEvent } from '@/data/analytics/eventCatalog';
import type { Services } from '@/services/types';

import { bindAnalyticsToConsent, hasAnalyticsConsent } from './analyticsConsent';
import { createCompareStore } from './compareStore';
import { createDataStores } from './createDataStores';
import { createDeleteWithUndo } from './deleteWithUndo';
import { createGuideQuotaStore } from './guideQuotaStore';
import { createGuideRequestStore } from './guideRequestStore';
import { createGuideThreadStore } from './guideThreadStore';
import { createJournalListStore } from './journalListStore';
import { createSnackbarStore } from './snackbarStore';
import { createStampLandingStore } from './stampLandingStore';
import { createStyleListStore } from './styleListStore';
import { createTodayStore } from './todayStore';

export type Stores = ReturnType<typeof createStores>;

export function createStores(services: Services) {
  const track: TrackEvent = (event, props) => {
    if (hasAnalyticsConsent(dataStores.settings.getState()))
      services.analytics?.track(event, props);
  };
  const dataStores = createDataStores({ ...services, track });
  const snackbar = createSnackbarStore();
  const guideQuota = createGuideQuotaStore(dataStores.gateway);
  const guideThread = createGuideThreadStore({ ...dataStores, snackbar });
  if (services.analytics) bindAnalyticsToConsent(services.analytics, dataStores.settings);

  return {
    ...dataStores,
    services,
    track,
    snackbar,
    deleteWithUndo: createDeleteWithUndo(dataStores.journal, snackbar),
    compare: createCompareStore(),
    guideQuota,
    guideThread,
    guideRequest: createGuideRequestStore({
      ...dataStores,
      services,
      guideQuota,
      guideThread,
      track,
    }),
    journalList: createJournalListStore(),
    stampLanding: createStampLandingStore(),
    styleList: createStyleListStore(),
    today: createTodayStore(services.clock),
  };
}
