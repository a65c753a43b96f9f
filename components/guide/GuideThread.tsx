import { useEffect, useRef, useState } from 'react';
import { View, type LayoutRectangle, type ScrollView } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/layout';
import { groupExchanges } from '@/data/guide/thread';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useGuideThreadStore } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';

import { GuideExchange } from './GuideExchange';

export function GuideThread() {
  const exchanges = groupExchanges(useGuideThreadStore((state) => state.messages));
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [latestLayout, setLatestLayout] = useState({ y: 0, height: 0 });

  // Scrolls to the latest question, not to the end, so that a tall answer is read from its start.
  useEffect(() => {
    if (latestLayout.height === 0) return;
    const animated = hasScrolledRef.current && !isMotionReduced;
    scrollRef.current?.scrollTo({ y: latestLayout.y - SPACING.md, animated });
    hasScrolledRef.current = true;
  }, [latestLayout.y, latestLayout.height, exchanges.length, isMotionReduced]);

  function recordLayout(layout: LayoutRectangle, isLatest: boolean) {
    // A hidden tab measures as empty, which must not move the scroll position.
    if (isLatest && layout.height > 0) setLatestLayout(layout);
  }

  return (
    <ScrollContent
      ref={scrollRef}
      tabIndex={0}
      testID="guide-thread"
      style={{ borderBottomWidth: 1, borderBottomColor: colors.border }}
    >
      {exchanges.map(({ question, answer }, index) => {
        const isLatest = index === exchanges.length - 1;
        return (
          <View
            key={question.id}
            onLayout={(event) => recordLayout(event.nativeEvent.layout, isLatest)}
          >
            <GuideExchange question={question} answer={answer} isLatest={isLatest} />
          </View>
        );
      })}
    </ScrollContent>
  );
}
