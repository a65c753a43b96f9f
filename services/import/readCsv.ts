import { parse, type ParseConfig, type Parser, type ParseResult } from 'papaparse';

import { isFilled } from './cells';
import { detectCsvLayout } from './csvLayout';
import { ImportError } from './importError';
import { assertColumnCount, assertRowCount } from './limits';
import { yieldToUi } from '../timeSlices';
import type { ImportRow, ImportTable } from './types';

const CHUNK_LENGTH = 256 * 1024;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
/** An empty cell, a ruled line or a Markdown code fence. */
const BLANK_CELL = /^\s*(:?[-=_]{2,}:?\s*|:-:\s*|```\w*\s*)?$/;
const LIST_MARKER = /^\s*([-*•]|\d{1,4}[.)]) +/;

/** Papa Parse takes a quote as text unless it directly follows the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const escapedDelimiter = delimiter.replace(/\W/, '\\$&');
  if (!new RegExp(`${escapedDelimiter} +"[^"]`).test(text)) return text;
  const boundary = `[${escapedDelimiter}\\r\\n]`;
  const quotedField = `(^|${boundary}) *("[^"]*(?:""[^"]*)*")(?= *(?:${boundary}|$))`;
  return text.replace(new RegExp(quotedField, 'g'), '$1$2');
}

/** Lets the UI run between chunks. Rejects, and stops parsing, when `handleChunk` throws. */
function parseInChunks(
  text: string,
  delimiter: string,
  handleChunk: (chunk: ParseResult<string[]>) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: ParseResult<string[]>, parser: Parser) {
        handleChunk(chunk);
        if (text.length <= CHUNK_LENGTH) return;
        parser.pause();
        yieldToUi()
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    } as const;
    parse(text, config satisfies ParseConfig<string[]>);
  });
}

/** Reads delimited text whose rows end in LF or CRLF. */
export async function readCsv(fileText: string): Promise<Pick<ImportTable, 'headers' | 'rows'>> {
  // A spreadsheet hides the "sep=" line, so it takes no row number.
  const text = fileText.replace(SEPARATOR_LINE, '');
  const layout = detectCsvLayout(text, SEPARATOR_LINE.exec(fileText)?.[1]);
  const { delimiter, headerIndex } = layout;

  let { headers } = layout;
  assertColumnCount(headers.filter(isFilled).length);
  const isList = headers.length === 1;
  const rows: ImportRow[] = [];
  let recordCount = 0;
  await parseInChunks(removeSpacesBeforeQuotes(text, delimiter), delimiter, ({ data, errors }) => {
    for (const { code, row: index = 0 } of errors) {
      // A record cut by the end of the chunk is absent here, and parsed again with the next chunk.
      const cells = data[index];
      if (!cells) continue;
      const hasMergedRows = code === 'MissingQuotes' || cells.some((cell) => cell.includes('\n'));
      if (hasMergedRows || cells.length !== headers.length) {
        throw new ImportError('brokenQuotes', { rowNumber: recordCount + index + 1 });
      }
    }
    for (const cells of data) {
      if (recordCount === headerIndex) headers = cells;
      if (recordCount > headerIndex && !cells.every((cell) => BLANK_CELL.test(cell))) {
        const rowCells = isList ? cells.map((cell) => cell.replace(LIST_MARKER, '')) : cells;
        rows.push({ rowNumber: recordCount + 1, cells: rowCells });
      }
      recordCount += 1;
    }
    assertRowCount(rows.length);
  });
  return { headers: headers.map((header) => header.trim()), rows };
}
