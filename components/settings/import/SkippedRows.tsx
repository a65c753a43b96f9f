import { useState } from 'react';

import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { t } from '@/i18n';
import { describeSkippedRow } from '@/services/import/messages';
import type { SkippedRow } from '@/services/import/types';

import { RowContent } from '../GroupRows';
import { RowGroup } from '../RowGroup';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 25;

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Section title={t('transfer.preview.skippedRows')}>
      <RowGroup footnote={t('transfer.preview.skippedHint')}>
        {rows.slice(0, visibleCount).map((row) => (
          <RowContent
            key={row.rowNumber}
            title={t('transfer.preview.row', { rowNumber: row.rowNumber })}
            detail={describeSkippedRow(row)}
          />
        ))}
        {rows.length > visibleCount && (
          <TextButton
            label={t('transfer.preview.showMore', { remaining: rows.length - visibleCount })}
            icon="chevron-down"
            onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
