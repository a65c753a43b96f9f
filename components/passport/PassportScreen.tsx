import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { JournalLoadState } from '@/components/journal/JournalLoadState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { FamilyId } from '@/content/families';
import { sumRatingsByStyle } from '@/data/passport/ratings';
import { countEarnedStamps } from '@/data/passport/stamps';
import { useJournalStore, useStores } from '@/hooks/useStores';
import { t } from '@/i18n';
import type { JournalState } from '@/stores/journalTypes';

import { FamilySheet } from './FamilySheet';
import { PalateSection } from './palate/PalateSection';
import { PassportPage } from './PassportPage';
import { Suggestions } from './Suggestions';

/** Follows the journal only while the tab is focused, so that a save elsewhere renders nothing. */
function useJournalWhileFocused(): JournalState {
  const isFocused = useIsFocused();
  const currentState = useJournalStore((state) => (isFocused ? state : null));
  const [lastState, setLastState] = useState(useStores().journal.getState);
  if (currentState && currentState !== lastState) setLastState(currentState);
  return currentState ?? lastState;
}

function PassportContent() {
  const { journal, track } = useStores();
  const { entries, passport } = useJournalWhileFocused();
  const totals = useMemo(() => sumRatingsByStyle(entries), [entries]);
  const [openFamilyId, setOpenFamilyId] = useState<FamilyId | null>(null);
  // The palate starts below the fold, so it renders after the first paint.
  const isPalateRendered = useDeferredValue(true, false);
  const scrollRef = useRef<ScrollView>(null);
  const isCompletionUnseen = passport.page.completedAt !== null && !passport.isCompletionSeen;

  useEffect(() => {
    // The tab keeps its scroll position, which could hide the completion animation.
    if (isCompletionUnseen) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isCompletionUnseen]);

  useFocusEffect(
    useCallback(() => {
      track('passport_viewed', { stampCount: countEarnedStamps(journal.getState().passport) });
      // An open sheet would cover the style that was opened from it.
      return () => setOpenFamilyId(null);
    }, [journal, track]),
  );

  return (
    <>
      <ScrollContent ref={scrollRef} testID="passport-content">
        <PassportPage passport={passport} onSelectFamily={setOpenFamilyId} />
        <Suggestions totals={totals} />
        {isPalateRendered && <PalateSection entries={entries} totals={totals} />}
      </ScrollContent>
      {openFamilyId && (
        <FamilySheet
          stamp={passport.stamps[openFamilyId]}
          totals={totals}
          onClose={() => setOpenFamilyId(null)}
        />
      )}
    </>
  );
}

export function PassportScreen() {
  const isLoaded = useJournalStore((state) => state.status === 'loaded');
  return (
    <Screen
      title={t('common.tabs.passport')}
      kind="tab"
      action={
        <IconButton
          icon="settings-outline"
          color="onBanner"
          label={t('passport.openSettings')}
          testID="open-settings"
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      {isLoaded ? <PassportContent /> : <JournalLoadState />}
    </Screen>
  );
}
