import { parse } from 'papaparse';

import { isFilled } from './cells';
import { countHeaderFields } from './headerNames';
import { ImportError } from './importError';

const DELIMITERS = ['\t', ',', ';', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 50;
/** A row that names this many fields is the header, and the search stops. */
const CERTAIN_FIELD_COUNT = 4;
/** Below more rows than this, a lone header word is data, such as a beer called "Pivo". */
const MAX_ROWS_ABOVE_WEAK_HEADER = 2;

type CsvLayout = { delimiter: string; headerIndex: number; headers: string[] };

type Sample = { delimiter: string; records: string[][] };

function countFilled(cells: readonly string[]): number {
  return cells.filter(isFilled).length;
}

function countSplitRecords({ records }: Sample): number {
  return records.filter((cells) => countFilled(cells) > 1).length;
}

/** Returns the first row with the most field names among those with `minCellCount` cells. */
function findHeader(samples: readonly Sample[], minCellCount: number) {
  let best: (CsvLayout & { fieldCount: number }) | undefined;
  for (const { delimiter, records } of samples) {
    const candidates = [...records.entries()].filter(
      ([, cells]) => countFilled(cells) >= minCellCount,
    );
    for (const [candidateIndex, [headerIndex, headers]] of candidates.entries()) {
      const fieldCount = countHeaderFields(headers);
      if (fieldCount < 2 && candidateIndex > MAX_ROWS_ABOVE_WEAK_HEADER) continue;
      if (best && fieldCount <= best.fieldCount) continue;
      best = { delimiter, headerIndex, headers, fieldCount };
      if (fieldCount >= CERTAIN_FIELD_COUNT) return best;
    }
  }
  return best;
}

function isQuotedHeaderLine(line: string): boolean {
  const content = /^"((?:[^"]|"")*)"[,;\s]*$/.exec(line)?.[1];
  return content !== undefined && countHeaderFields(content.split(/[\t,;|]/)) > 1;
}

/**
 * Finds the delimiter and the header row together. Papa Parse's own guess relies on equal row
 * lengths, which title rows and decimal commas defeat.
 */
export function detectCsvLayout(text: string, statedDelimiter: string | undefined): CsvLayout {
  const sampleText = text.slice(0, SAMPLE_LENGTH);
  const samples = (statedDelimiter ? [statedDelimiter] : DELIMITERS).map((delimiter) => ({
    delimiter,
    records: parse<string[]>(sampleText, { delimiter, newline: '\n', preview: SAMPLE_ROW_COUNT })
      .data,
  }));
  const rankedSamples = [...samples].sort((a, b) => countSplitRecords(b) - countSplitRecords(a));

  const header = findHeader(rankedSamples, 2);
  if (header && header.fieldCount > 1) return header;
  if (sampleText.split('\n', SAMPLE_ROW_COUNT).some(isQuotedHeaderLine)) {
    throw new ImportError('rowsQuoted');
  }
  if (header?.fieldCount === 1) return header;

  // A title such as "Beers" above a table must not pass for the header of a one-column list.
  const isTable = rankedSamples.some(
    (sample) => countSplitRecords(sample) > sample.records.filter(countFilled).length / 2,
  );
  // In a list, a delimiter counts only if it pads every row. Otherwise it is part of a name.
  const listSamples = samples.filter(({ records }) =>
    records.filter(countFilled).every((cells) => cells.length > 1),
  );
  const layout = isTable ? header : findHeader([...listSamples, ...samples].slice(0, 1), 1);
  if (!layout) throw new ImportError('emptyFile');
  return layout;
}
