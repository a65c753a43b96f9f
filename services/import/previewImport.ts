import type { LocalDate, Timestamp } from '@/data/dates';
import type { TastingEntry } from '@/data/journal/types';
import { MAX_ENTRY_COUNT } from '@/data/journal/validation';
import { truncateCodePoints } from '@/data/text';

import { getCell, toSingleLine } from './cells';
import { analyzeDateColumn, type DateColumn } from './dateColumn';
import { assignEntryIds, createCheckInIdReader } from './entryIds';
import { analyzeNameColumn } from './nameColumn';
import { analyzeRatingColumn } from './ratings';
import type { RowProblem } from './rowProblems';
import { createRowReader, type RowReading } from './rowReader';
import { mapInTimeSlices } from '../timeSlices';
import type {
  ImportContext,
  ImportField,
  ImportOptions,
  ImportPreview,
  ImportQuestion,
  ImportTable,
  SkippedRow,
} from './types';

const MAX_QUOTED_VALUE_LENGTH = 40;

async function findLatestDate(cells: readonly string[], dateColumn: DateColumn, today: LocalDate) {
  let latestDate = '';
  await mapInTimeSlices(cells, (cell) => {
    const dated = dateColumn.readDate(cell);
    const date = 'date' in dated ? dated.date : null;
    if (date && date > latestDate && date <= today) latestDate = date;
  });
  return latestDate || undefined;
}

/**
 * Timestamps count milliseconds from the start of the tasting date, which keeps the file's order
 * within a day. They lie before `now`, so any edit of the entry wins a merge by `updatedAt`.
 */
function createTimestampSequence(now: Date): (date: LocalDate) => Timestamp {
  const latestStartTime = now.getTime() - MAX_ENTRY_COUNT;
  const nextTimes = new Map<LocalDate, number>();
  return (date) => {
    const time = nextTimes.get(date) ?? Math.min(Date.parse(date), latestStartTime);
    nextTimes.set(date, time + 1);
    return new Date(time).toISOString();
  };
}

/** Sorts each row into new, already there or skipped. */
async function classifyRows(readings: readonly RowReading[], context: ImportContext) {
  const existingById = new Map(context.existingEntries.map((entry) => [entry.id, entry]));
  const ids = await assignEntryIds(readings, existingById);
  const getNextTimestamp = createTimestampSequence(context.now);
  const seenIds = new Set<string>();
  const entries: TastingEntry[] = [];
  const skipped: SkippedRow[] = [];
  let existingCount = 0;
  let undatedCount = 0;

  await mapInTimeSlices(readings, ({ rowNumber, problem, fields, exported, isUndated }, index) => {
    const skipRow = ({ reason, value }: RowProblem) => {
      const shortValue = toSingleLine(truncateCodePoints(value, MAX_QUOTED_VALUE_LENGTH));
      skipped.push({ rowNumber, reason, value: shortValue });
    };
    const id = ids[index];
    const isDuplicate = id !== undefined && seenIds.has(id);
    const timestamp = fields && getNextTimestamp(fields.date);
    if (id && !isDuplicate && existingById.has(id)) {
      seenIds.add(id);
      existingCount += 1;
      return;
    }
    if (isUndated) undatedCount += 1;
    if (problem) return skipRow(problem);
    if (!id || !fields || !timestamp) throw new Error(`Row ${rowNumber} has no id or no fields`);
    if (isDuplicate) return skipRow({ reason: 'duplicateId', value: fields.beerName });
    if (existingById.size + entries.length >= MAX_ENTRY_COUNT) {
      return skipRow({ reason: 'journalFull', value: fields.beerName });
    }
    seenIds.add(id);
    const createdAt = exported?.createdAt ?? timestamp;
    entries.push({ id, ...fields, createdAt, updatedAt: exported?.updatedAt ?? createdAt });
  });
  return { entries, skipped, existingCount, undatedCount };
}

/** Computes what importing `table` would add. Call it again whenever `options` change. */
export async function previewImport(
  table: ImportTable,
  options: ImportOptions,
  context: ImportContext,
): Promise<ImportPreview> {
  const { today } = context;
  const columns = { ...table.detectedColumns, ...options.columns };
  const getHeader = (field: ImportField) => table.headers[columns[field] ?? -1] ?? '';
  const getCells = (field: ImportField) => table.rows.map((row) => getCell(row, columns[field]));

  const readCheckInId = createCheckInIdReader(table.headers);
  const ratingColumn = await analyzeRatingColumn(getCells('rating'), options.ratingScale, {
    header: getHeader('rating'),
    isUntappd: readCheckInId !== undefined || /^rating.?score$/i.test(getHeader('rating')),
  });
  const nameColumn =
    columns.brewery === null
      ? analyzeNameColumn(getCells('beer'), options.nameLayout, getHeader('beer'))
      : undefined;
  const dateCells = getCells('date');
  const dateColumn = await analyzeDateColumn(dateCells, options.dateOrder, today);
  const suggestedDate = (await findLatestDate(dateCells, dateColumn, today)) ?? today;

  const readRow = createRowReader({
    table,
    columns,
    dateColumn,
    ratingColumn,
    nameColumn,
    readCheckInId,
    fallbackDate: options.fallbackDate === undefined ? suggestedDate : options.fallbackDate,
    today,
  });
  const readings = await mapInTimeSlices(table.rows, readRow);
  const { undatedCount, ...rowGroups } = await classifyRows(readings, context);

  const questions: ImportQuestion[] = [nameColumn, dateColumn, ratingColumn].flatMap(
    (column) => column?.question ?? [],
  );
  if (undatedCount > 0) {
    questions.push({
      kind: 'fallbackDate',
      answer: options.fallbackDate,
      suggestion: suggestedDate,
      rowCount: undatedCount,
    });
  }
  // No answer can change the outcome when every row is already there.
  const relevantQuestions = rowGroups.existingCount === table.rows.length ? [] : questions;
  return {
    rowCount: table.rows.length,
    ...rowGroups,
    columns,
    ratingScale: ratingColumn.scale,
    questions: relevantQuestions,
    hasOpenQuestions: relevantQuestions.some((question) => question.answer === undefined),
  };
}
