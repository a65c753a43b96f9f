import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import type { Passport } from '@/data/passport/stamps';
import { useJournalStore } from '@/hooks/useStores';
import { playHaptic } from '@/services/device/haptics';

import { useTimeline } from './useTimeline';

/** The stamps pulse in turn until this time, when the seal lands and the confetti starts. */
export const SEAL_IMPACT_MS = 1300;
const DURATION_MS = 3200;

/** Plays once per completion, the first time that the complete page is in view. */
export function useCompletionAnimation({ page, isCompletionSeen }: Passport) {
  const isFocused = useIsFocused();
  const markCompletionSeen = useJournalStore((state) => state.markCompletionSeen);
  const [isPlaying, setIsPlaying] = useState(false);

  const isCompletePageVisible = isFocused && page.completedAt !== null;
  if (!isPlaying && isCompletePageVisible && !isCompletionSeen) setIsPlaying(true);
  if (isPlaying && !isCompletePageVisible) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying) return;
    void markCompletionSeen();
    const hapticTimer = setTimeout(() => playHaptic('success'), SEAL_IMPACT_MS);
    const endTimer = setTimeout(() => setIsPlaying(false), DURATION_MS);
    return () => {
      clearTimeout(hapticTimer);
      clearTimeout(endTimer);
    };
  }, [isPlaying, markCompletionSeen]);

  const elapsedMs = useTimeline({ durationMs: DURATION_MS, isPlaying, staticFrameMs: DURATION_MS });
  return { isPlaying, elapsedMs };
}
