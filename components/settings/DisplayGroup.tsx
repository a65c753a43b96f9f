import { useState } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useSettingsStore } from '@/hooks/useStores';
import { t } from '@/i18n';

import { ActionRow, RowContent } from './GroupRows';
import { RowGroup } from './RowGroup';
import { TemperatureUnitSelector } from './TemperatureUnitSelector';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplayGroup() {
  const tempUnit = useSettingsStore((state) => state.tempUnit);
  const appearance = useSettingsStore((state) => state.appearance);
  const changeSettings = useChangeSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <RowGroup title={t('settings.display.title')}>
        <RowContent
          icon={{ name: 'thermometer', tint: 'pale-ale' }}
          title={t('settings.display.temperature')}
        >
          <TemperatureUnitSelector
            value={tempUnit}
            onChange={(unit) => changeSettings({ tempUnit: unit })}
          />
        </RowContent>
        <ActionRow
          icon={{ name: 'moon', tint: 'abbey-farmhouse' }}
          title={t('settings.display.appearance')}
          value={t(`settings.display.appearances.${appearance}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.display.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.display.appearances.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={(value) => changeSettings({ appearance: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
