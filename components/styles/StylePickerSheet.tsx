import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyleThumbnail } from '@/components/art/StyleThumbnail';
import { TouchableCard } from '@/components/ui/Card';
import { LiveText } from '@/components/ui/LiveText';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { FAMILIES_BY_ID } from '@/content/families';
import { STYLE_IDS, type StyleId } from '@/content/styleIds';
import { getStyle } from '@/data/catalog';
import { searchStyles, type StyleMatch } from '@/data/search/searchStyles';
import { t } from '@/i18n';

import { MatchReasonText } from './MatchReasonText';
import { StyleSearchField } from './StyleSearchField';

/** Fills the sheet at once. The remaining rows render after the first paint. */
const INITIAL_ROW_COUNT = 12;

type StylePickerSheetProps = {
  /** The styles on offer, in the order shown before any search. */
  styleIds?: readonly StyleId[];
  onSelect(styleId: StyleId): void;
  onClose(): void;
};

export function StylePickerSheet({
  styleIds = STYLE_IDS,
  onSelect,
  onClose,
}: StylePickerSheetProps) {
  const [query, setQuery] = useState('');
  const rowLimit = useDeferredValue(styleIds.length, INITIAL_ROW_COUNT);
  const matches: StyleMatch[] =
    query.trim() === ''
      ? styleIds.map((styleId) => ({ style: getStyle(styleId), reasons: [] }))
      : searchStyles(query).filter(({ style }) => styleIds.includes(style.id));

  return (
    <Sheet
      title={t('styles.pickerTitle')}
      onClose={onClose}
      searchField={
        <StyleSearchField query={query} onChangeQuery={setQuery} testID="style-picker-search" />
      }
    >
      {matches.length === 0 && (
        <LiveText variant="quote" color="textMuted" centered>
          {t('styles.noMatch.title')}
        </LiveText>
      )}
      {matches.slice(0, rowLimit).map((match) => (
        <TouchableCard
          key={match.style.id}
          testID={`style-option-${match.style.id}`}
          style={styles.option}
          onPress={() => {
            onSelect(match.style.id);
            onClose();
          }}
        >
          <StyleThumbnail beerStyle={match.style} width={40} height={48} />
          <View style={styles.text}>
            <Text variant="label" familyId={match.style.familyId}>
              {FAMILIES_BY_ID[match.style.familyId].name}
            </Text>
            <Text variant="cardTitle">{match.style.name}</Text>
            <MatchReasonText match={match} />
          </View>
        </TouchableCard>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm },
  text: { flex: 1 },
});
