import { router } from 'expo-router';
import { useState } from 'react';

import { DamagedDataNotice } from '@/components/journal/DamagedDataNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

import { ClearJournalSheet } from './ClearJournalSheet';
import { ConsentGroup } from './ConsentGroup';
import { DisplayGroup } from './DisplayGroup';
import { ActionRow } from './GroupRows';
import { JournalGroups } from './JournalGroups';
import { RowGroup } from './RowGroup';

export function SettingsScreen() {
  const [isClearSheetOpen, setIsClearSheetOpen] = useState(false);

  return (
    <Screen title={t('settings.title')} kind="pushed">
      <ScrollContent>
        <DamagedDataNotice />
        <DisplayGroup />
        <JournalGroups />
        <ConsentGroup title={t('settings.consent.title')}>
          <ActionRow
            icon={{ name: 'shield-checkmark', tint: 'wheat' }}
            title={t('settings.privacy.title')}
            onPress={() => router.navigate('/settings/privacy')}
          />
        </ConsentGroup>
        <RowGroup>
          <ActionRow
            icon={{ name: 'trash', tint: 'danger' }}
            title={t('settings.clear.action')}
            testID="clear-journal"
            onPress={() => setIsClearSheetOpen(true)}
          />
        </RowGroup>
        <RowGroup>
          <ActionRow
            icon={{ name: 'information-circle', tint: 'porter-stout' }}
            title={t('settings.about.row')}
            onPress={() => router.navigate('/settings/about')}
          />
        </RowGroup>
        <Text variant="smallQuote" color="textMuted" centered>
          {t('common.responsibleDrinking')}
        </Text>
      </ScrollContent>
      {isClearSheetOpen && <ClearJournalSheet onClose={() => setIsClearSheetOpen(false)} />}
    </Screen>
  );
}
