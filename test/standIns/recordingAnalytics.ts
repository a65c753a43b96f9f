import type { TrackedEvent } from '@/data/analytics/contract';
import type { Analytics } from '@/services/types';

type RecordingAnalytics = Analytics & {
  /** Every `track` call, also while stopped, so that a test sees a call made without consent. */
  events: Pick<TrackedEvent, 'name' | 'props'>[];
  /** The argument of `start`, or null while stopped. */
  installId: string | null;
};

export function createRecordingAnalytics(): RecordingAnalytics {
  const analytics: RecordingAnalytics = {
    events: [],
    installId: null,
    start(installId) {
      analytics.installId = installId;
    },
    stop() {
      analytics.installId = null;
    },
    track(name, props) {
      analytics.events.push({ name, props });
    },
  };
  return analytics;
}
