import debounce from 'lodash.debounce';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import type { EventName, EventProps } from '@/data/analytics/eventCatalog';

import { useStores } from './useStores';

const DEBOUNCE_DELAY_MS = 1000;

/**
 * Tracks `event` once `trigger` has stopped changing, or when the screen loses focus, so that a
 * typed word or a slider drag counts once. Null `props` track nothing.
 */
export function useDebouncedTrack<Name extends EventName>(
  event: Name,
  props: EventProps<Name> | null,
  trigger: unknown,
): void {
  const { track } = useStores();
  const trackDebounced = useMemo(
    () => debounce((eventProps: EventProps<Name>) => track(event, eventProps), DEBOUNCE_DELAY_MS),
    [track, event],
  );

  const handleTriggerChange = useEffectEvent(() => {
    if (props) trackDebounced(props);
    else trackDebounced.flush();
  });
  useEffect(() => handleTriggerChange(), [trigger]);
  useFocusEffect(useCallback(() => () => trackDebounced.flush(), [trackDebounced]));
}
