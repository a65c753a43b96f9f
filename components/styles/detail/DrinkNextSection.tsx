import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';

import { StyleCard } from '../StyleCard';

export function DrinkNextSection({ beerStyle }: { beerStyle: Style }) {
  return (
    <Section title="Drink next">
      {beerStyle.nearbyStyleIds.map(getStyle).map((nearbyStyle) => (
        <StyleCard key={nearbyStyle.id} beerStyle={nearbyStyle} source="drink_next">
          <Text variant="meta" color="textMuted">
            {nearbyStyle.summary}
          </Text>
        </StyleCard>
      ))}
    </Section>
  );
}
