import { useState } from 'react';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { Section } from '@/components/ui/Section';
import { truncateCodePoints } from '@/data/text';
import { t } from '@/i18n';
import { getCell, isFilled, toSingleLine } from '@/services/import/cells';
import {
  IMPORT_FIELDS,
  RATING_SCALES,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
  type ImportTable,
} from '@/services/import/types';

import { ActionRow } from '../GroupRows';
import { RowGroup } from '../RowGroup';

const EXAMPLE_SEARCH_ROW_COUNT = 50;
const MAX_EXCERPT_LENGTH = 80;

function createExcerpt(text = ''): string {
  return toSingleLine(truncateCodePoints(text, MAX_EXCERPT_LENGTH));
}

function getColumnLabel(table: ImportTable, columnIndex: number | null): string {
  if (columnIndex === null) return t('transfer.columns.none');
  const header = createExcerpt(table.headers[columnIndex]);
  return header || t('transfer.columns.unnamed', { position: columnIndex + 1 });
}

function getColumnOptions(table: ImportTable, field: ImportField) {
  const firstRows = table.rows.slice(0, EXAMPLE_SEARCH_ROW_COUNT);
  const columnIndexes = table.headers.map((_header, index) => index);
  return (field === 'beer' ? columnIndexes : [null, ...columnIndexes]).map((columnIndex) => ({
    value: columnIndex,
    label: getColumnLabel(table, columnIndex),
    hint: createExcerpt(firstRows.map((row) => getCell(row, columnIndex)).find(isFilled)),
  }));
}

export function formatRatingScale(scale: number): string {
  return t('importMessages.questions.ratingScale.choice', { scale });
}

type ColumnSettingsProps = {
  table: ImportTable;
  preview: ImportPreview;
  onChange(patch: ImportOptions): void;
};

export function ColumnSettings({ table, preview, onChange }: ColumnSettingsProps) {
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  const [isEditingScale, setIsEditingScale] = useState(false);
  const { columns, ratingScale } = preview;

  return (
    <Section title={t('transfer.columns.title')}>
      <RowGroup footnote={t('transfer.columns.footnote')}>
        {IMPORT_FIELDS.map((field) => (
          <ActionRow
            key={field}
            title={t(`transfer.columns.fields.${field}`)}
            value={getColumnLabel(table, columns[field])}
            testID={`import-column-${field}`}
            onPress={() => setEditedField(field)}
          />
        ))}
        {columns.rating !== null && (
          <ActionRow
            title={t('transfer.columns.ratingScale')}
            value={formatRatingScale(ratingScale)}
            onPress={() => setIsEditingScale(true)}
          />
        )}
      </RowGroup>
      {editedField && (
        <OptionSheet
          title={t('transfer.columns.sheetTitle', {
            field: t(`transfer.columns.fields.${editedField}`),
          })}
          options={getColumnOptions(table, editedField)}
          selectedValue={columns[editedField]}
          onSelect={(columnIndex) => onChange({ columns: { [editedField]: columnIndex } })}
          onClose={() => setEditedField(null)}
        />
      )}
      {isEditingScale && (
        <OptionSheet
          title={t('transfer.columns.ratingScale')}
          options={RATING_SCALES.map((scale) => ({
            value: scale,
            label: formatRatingScale(scale),
          }))}
          selectedValue={RATING_SCALES.find((scale) => scale === ratingScale)}
          onSelect={(scale) => onChange({ ratingScale: scale })}
          onClose={() => setIsEditingScale(false)}
        />
      )}
    </Section>
  );
}
