import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/art/Illustration';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Paragraphs } from '@/components/ui/Paragraphs';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID } from '@/content/families';
import { FLAVOR_NAMES } from '@/content/flavors';
import type { Style } from '@/content/types';
import { getStyle } from '@/data/catalog';
import type { StyleFilters } from '@/data/styleFilters';
import { openStyle, useOpenFilteredStyles, type StyleViewSource } from '@/hooks/navigation';
import { useCompareStore, useStores } from '@/hooks/useStores';
import { useToggleCompare } from '@/hooks/useToggleCompare';
import { t } from '@/i18n';
import { formatList } from '@/i18n/format';

import { BookmarkButton } from '../BookmarkButton';
import { CompareTray } from '../CompareTray';
import { DrinkNextSection } from './DrinkNextSection';
import { MetricsCard } from './MetricsCard';
import { ServingCards } from './ServingCards';
import { StyleTastings } from './StyleTastings';

const MAX_VISIBLE_ALIAS_COUNT = 4;

function FindMoreChip({ name, filters }: { name: string; filters: Partial<StyleFilters> }) {
  const openFilteredStyles = useOpenFilteredStyles();
  return (
    <Chip
      label={name}
      aria-label={t('styles.detail.findMore', { name })}
      trailingIcon={filters.origins && 'location-outline'}
      onPress={() => openFilteredStyles(filters)}
    />
  );
}

function StyleActions({ beerStyle }: { beerStyle: Style }) {
  const toggleCompare = useToggleCompare();
  const isCompared = useCompareStore((state) => state.styleIds.includes(beerStyle.id));
  return (
    <ButtonRow
      buttons={[
        {
          label: t(isCompared ? 'styles.detail.removeFromCompare' : 'styles.detail.addToCompare'),
          variant: 'secondary',
          onPress: () => toggleCompare(beerStyle.id),
        },
        {
          label: t('journal.logTasting'),
          onPress: () =>
            router.navigate({ pathname: '/entry/new', params: { styleId: beerStyle.id } }),
        },
      ]}
    />
  );
}

export function StyleDetailScreen({
  beerStyle,
  source,
}: {
  beerStyle: Style;
  source: StyleViewSource;
}) {
  const { track } = useStores();
  useEffect(
    () => track('style_viewed', { styleId: beerStyle.id, source }),
    [track, beerStyle.id, source],
  );

  return (
    <Screen
      title={beerStyle.name}
      kind="pushed"
      action={<BookmarkButton beerStyle={beerStyle} color="onBanner" />}
      floating={<CompareTray />}
      footer={<StyleActions beerStyle={beerStyle} />}
    >
      <ScrollContent testID="style-detail">
        <View style={styles.header}>
          <Illustration imageKey={beerStyle.imageKey} style={styles.illustration} />
        </View>
        <View style={styles.group}>
          <Text variant="label" familyId={beerStyle.familyId}>
            {`${FAMILIES_BY_ID[beerStyle.familyId].name} · ${beerStyle.originCountry}`}
          </Text>
          <Text variant="lead">{beerStyle.summary}</Text>
          <ChipGroup>
            {beerStyle.flavorTags.map((tag) => (
              <FindMoreChip key={tag} name={FLAVOR_NAMES[tag]} filters={{ flavorTags: [tag] }} />
            ))}
            <FindMoreChip
              name={beerStyle.originCountry}
              filters={{ origins: [beerStyle.originCountry] }}
            />
          </ChipGroup>
          <MetricsCard beerStyle={beerStyle} />
          <ServingCards beerStyle={beerStyle} />
        </View>
        <Section title={t('styles.detail.aroma')}>
          <Text variant="prose">{formatList(beerStyle.aromaTags)}</Text>
        </Section>
        <Section title={t('styles.detail.pairings')}>
          <Text variant="prose">{beerStyle.pairings.join(' · ')}</Text>
        </Section>
        <Section title={t('styles.detail.story')}>
          <Paragraphs text={beerStyle.story} />
        </Section>
        <Section title={t('styles.detail.examples')}>
          <Text variant="prose">{beerStyle.examples.join('\n')}</Text>
          {beerStyle.aliases.length > 0 && (
            <Text variant="meta" color="textMuted">
              {t('styles.detail.aliases', {
                names: beerStyle.aliases.slice(0, MAX_VISIBLE_ALIAS_COUNT).join(', '),
              })}
            </Text>
          )}
        </Section>
        <Section title={t('styles.detail.nearby')}>
          <ChipGroup>
            {beerStyle.nearbyStyleIds.map((styleId) => (
              <Chip
                key={styleId}
                label={getStyle(styleId).name}
                trailingIcon="chevron-forward"
                onPress={() => openStyle(styleId, 'nearby')}
              />
            ))}
          </ChipGroup>
        </Section>
        <StyleTastings styleId={beerStyle.id} />
        <DrinkNextSection beerStyle={beerStyle} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Cancels the scroll content's padding, so that the picture reaches the edges.
  header: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.md },
  illustration: { width: '100%', aspectRatio: 2 },
  group: { gap: SPACING.sm },
});
