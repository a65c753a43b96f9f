import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { EVENT_NAMES, NOTE_EVENT_NAME, type EventName } from '@/data/analytics/eventCatalog';
import { RETENTION } from '@/data/analytics/retention';
import { GUIDE_LIMITS } from '@/data/guide/contract';
import { useSettingsStore, useStores } from '@/hooks/useStores';
import { t } from '@/i18n';
import { formatList } from '@/i18n/format';

import { ConsentGroup } from './ConsentGroup';
import { RowContent } from './GroupRows';
import { RowGroup } from './RowGroup';

const COUNT_EVENT_NAMES = EVENT_NAMES.filter((name) => name !== NOTE_EVENT_NAME);

function EventRow({ name }: { name: EventName }) {
  const { title, ...properties } = t('settings.privacy.events', { returnObjects: true })[name];
  const detail = formatList(Object.values(properties)) || t('settings.privacy.noDetails');
  return <RowContent title={title} detail={detail} />;
}

type DataSectionProps = { title: string; status: string; summary: string; children: ReactNode };

function DataSection({ title, status, summary, children }: DataSectionProps) {
  return (
    <Section title={title} hint={status}>
      <Text variant="prose">{summary}</Text>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

function describeConsent(isEnabled: boolean): string {
  return t(isEnabled ? 'settings.privacy.on' : 'settings.privacy.off');
}

function SentData() {
  const { analyticsEnabled, contentAnalyticsEnabled, includeNotes } = useSettingsStore(
    (state) => state,
  );

  return (
    <>
      <Text variant="prose">{t('settings.privacy.intro')}</Text>
      <ConsentGroup title={t('settings.privacy.choices')} />
      <DataSection
        title={t('settings.privacy.guide.title')}
        status={t('settings.privacy.guide.status')}
        summary={t('settings.privacy.guide.summary', { days: RETENTION.guideQuotaDays })}
      >
        <RowContent
          title={t('settings.privacy.guide.request')}
          detail={t('settings.privacy.guide.requestDetail', { length: GUIDE_LIMITS.textLength })}
        />
        <RowContent
          title={t(`settings.privacy.guide.${includeNotes ? 'entriesOn' : 'entriesOff'}`)}
          detail={t('settings.privacy.guide.entriesDetail', GUIDE_LIMITS)}
        />
        <RowContent
          title={t('settings.privacy.guide.context')}
          detail={t('settings.privacy.guide.contextDetail')}
        />
      </DataSection>
      <DataSection
        title={t('settings.privacy.notes.title')}
        status={describeConsent(contentAnalyticsEnabled)}
        summary={t('settings.privacy.notes.summary', { days: RETENTION.noteDays })}
      >
        <EventRow name={NOTE_EVENT_NAME} />
      </DataSection>
      <DataSection
        title={t('settings.privacy.counts.title')}
        status={describeConsent(analyticsEnabled)}
        summary={t('settings.privacy.counts.summary', { months: RETENTION.eventMonths })}
      >
        {COUNT_EVENT_NAMES.map((name) => (
          <EventRow key={name} name={name} />
        ))}
      </DataSection>
    </>
  );
}

export function PrivacyScreen() {
  const { analytics } = useStores().services;
  return (
    <Screen title={t('settings.privacy.title')} kind="pushed">
      <ScrollContent>
        {analytics ? (
          <SentData />
        ) : (
          <EmptyState
            title={t('settings.privacy.noServer.title')}
            message={t('settings.privacy.noServer.message')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
