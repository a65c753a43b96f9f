import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { createCatalogQuery } from '@/data/guide/catalogQuery';
import { GUIDE_LIMITS } from '@/data/guide/contract';
import { getRemainingCount } from '@/data/guide/quota';
import { countCodePoints } from '@/data/text';
import { useOpenFilteredStyles } from '@/hooks/navigation';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import {
  useGuideQuotaStore,
  useGuideRequestStore,
  useGuideThreadStore,
  useSettingsStore,
  useToday,
} from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { t } from '@/i18n';

/** The character count appears once the draft is this close to its limit. */
const COUNTER_THRESHOLD = GUIDE_LIMITS.textLength - 100;

/** The composer does not scroll, so at large text sizes it must leave room for the thread. */
const MAX_OPTION_FONT_SCALE = 1.4;

function OfflineNotice({ draft }: { draft: string }) {
  const openFilteredStyles = useOpenFilteredStyles();
  const searchAction = {
    label: t('guide.searchCatalog'),
    onPress: () => openFilteredStyles({ query: createCatalogQuery(draft) }),
  };
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t('guide.offline')}
      action={draft.trim() === '' ? undefined : searchAction}
    />
  );
}

function NotesSwitch() {
  const includeNotes = useSettingsStore((state) => state.includeNotes);
  const changeSettings = useChangeSettings();
  return (
    <SwitchRow
      value={includeNotes}
      onChange={(value) => changeSettings({ includeNotes: value })}
      style={styles.notesSwitch}
    >
      <Text variant="meta" color="textMuted" maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}>
        {t('guide.includeNotes')}
      </Text>
    </SwitchRow>
  );
}

export function GuideComposer() {
  const { colors } = useTheme();
  const today = useToday();
  const draft = useGuideThreadStore((state) => state.draft);
  const setDraft = useGuideThreadStore((state) => state.setDraft);
  const remainingCount = useGuideQuotaStore((state) => getRemainingCount(state.quota, today));
  const { isSending, isOffline, sendDraft } = useGuideRequestStore((state) => state);
  const characterCount = countCodePoints(draft);

  function submitDraft() {
    Keyboard.dismiss();
    void sendDraft();
  }

  return (
    <>
      {isOffline && <OfflineNotice draft={draft} />}
      {!isOffline && remainingCount === 0 && (
        <Notice icon="moon-outline" message={t('guide.limitReached')} />
      )}
      <View style={styles.optionsRow}>
        <NotesSwitch />
        <LiveText variant="metaStrong" maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}>
          {t('guide.counter', { count: remainingCount, limit: GUIDE_LIMITS.requestsPerDay })}
        </LiveText>
      </View>
      <View>
        <TextInput
          aria-label={t('guide.inputLabel')}
          placeholder={t('guide.placeholder')}
          value={draft}
          onChangeText={setDraft}
          // `maxLength` counts UTF-16 units, so it applies only once the code point limit is reached.
          maxLength={characterCount >= GUIDE_LIMITS.textLength ? draft.length : undefined}
          multiline
          enterKeyHint="send"
          submitBehavior="blurAndSubmit"
          // react-native-web ignores `submitBehavior`.
          blurOnSubmit
          onSubmitEditing={submitDraft}
          testID="guide-input"
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('guide.send')}
          color="onAction"
          disabled={draft.trim() === '' || remainingCount === 0 || isSending}
          onPress={submitDraft}
          testID="guide-send"
          style={[styles.sendButton, { backgroundColor: colors.action }]}
        />
      </View>
      {characterCount >= COUNTER_THRESHOLD && (
        <Text variant="meta" color="textMuted" style={styles.characterCount}>
          {t('journal.form.characterCount', {
            count: characterCount,
            limit: GUIDE_LIMITS.textLength,
          })}
        </Text>
      )}
    </>
  );
}

const SEND_BUTTON_INSET = 5;
const INPUT_HEIGHT = MIN_TOUCH_SIZE + 2 * SEND_BUTTON_INSET;

const styles = StyleSheet.create({
  optionsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  notesSwitch: { flexGrow: 1, flexBasis: 150, flexDirection: 'row-reverse', gap: SPACING.sm },
  input: {
    minHeight: INPUT_HEIGHT,
    maxHeight: 120,
    paddingVertical: SPACING.lg,
    paddingLeft: SPACING.lg,
    paddingRight: INPUT_HEIGHT,
    borderRadius: INPUT_HEIGHT / 2,
    // A multiline field grows with its text by default on phones, but not in a browser.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  sendButton: {
    position: 'absolute',
    right: SEND_BUTTON_INSET,
    bottom: SEND_BUTTON_INSET,
    borderRadius: RADII.pill,
  },
  characterCount: { alignSelf: 'flex-end' },
});
