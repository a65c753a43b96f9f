import { StyleSheet, View } from 'react-native';

import { EntryCard } from '@/components/journal/EntryCard';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';
import type { TastingEntry } from '@/data/journal/types';
import { t } from '@/i18n';

const SAMPLE_COUNT = 3;
const STATIC_CARD_PROPS = { role: 'listitem', tabIndex: -1, onPress() {} } as const;

type SampleEntriesProps = { entries: readonly TastingEntry[]; hasOpenQuestions?: boolean };

function getHint({ entries, hasOpenQuestions }: SampleEntriesProps): string | undefined {
  if (hasOpenQuestions) return t('transfer.preview.samplesPendingHint');
  if (entries.length <= SAMPLE_COUNT) return undefined;
  return t('transfer.preview.samplesHint', { shownCount: SAMPLE_COUNT, total: entries.length });
}

/** The first entries of a file, as the journal will show them. */
export function SampleEntries(props: SampleEntriesProps) {
  if (props.entries.length === 0) return null;
  return (
    <Section title={t('transfer.preview.samples')} hint={getHint(props)}>
      <View role="list" style={styles.list}>
        {props.entries.slice(0, SAMPLE_COUNT).map((entry, index) => (
          <EntryCard key={index} entry={entry} {...STATIC_CARD_PROPS} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm, pointerEvents: 'none' } });
