import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useSettingsStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { RowContent } from './GroupRows';
import { RowGroup } from './RowGroup';

/** The two analytics switches, followed by the row in `children`. */
export function ConsentGroup({ title, children }: { title: string; children?: ReactNode }) {
  const analyticsEnabled = useSettingsStore((state) => state.analyticsEnabled);
  const contentAnalyticsEnabled = useSettingsStore((state) => state.contentAnalyticsEnabled);
  const changeSettings = useChangeSettings();

  return (
    <RowGroup title={title}>
      <SwitchRow
        value={analyticsEnabled}
        onChange={(isEnabled) => changeSettings({ analyticsEnabled: isEnabled })}
      >
        <RowContent
          icon={{ name: 'stats-chart', tint: 'wheat' }}
          title={t('settings.consent.usageCounts')}
          detail={t('settings.consent.usageCountsHint')}
        />
      </SwitchRow>
      <SwitchRow
        value={contentAnalyticsEnabled}
        disabled={!analyticsEnabled}
        onChange={(isEnabled) => changeSettings({ contentAnalyticsEnabled: isEnabled })}
      >
        <RowContent
          icon={{ name: 'document-text', tint: 'wheat' }}
          title={t('settings.consent.noteText')}
          detail={t(
            analyticsEnabled
              ? 'settings.consent.noteTextHint'
              : 'settings.consent.noteTextDisabledHint',
          )}
        />
      </SwitchRow>
      {children}
    </RowGroup>
  );
}
