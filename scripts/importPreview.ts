import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

import { endOfDay } from 'date-fns/endOfDay';

import { toLocalDate } from '@/data/dates';
import { ImportError } from '@/services/import/importError';
import { assertFileSize } from '@/services/import/limits';
import {
  describeImportError,
  describeQuestion,
  describeSkippedRow,
} from '@/services/import/messages';
import { parseImportFile } from '@/services/import/parseImportFile';
import { previewImport } from '@/services/import/previewImport';

async function printPreview(fileArgument: string | undefined): Promise<void> {
  if (!fileArgument) throw new Error('Usage: npm run -s import:preview -- FILE');
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const filePath = resolve(process.env.INIT_CWD ?? '', fileArgument);
  assertFileSize((await stat(filePath)).size);
  const table = await parseImportFile(await readFile(filePath, 'utf8'));

  // The output must not depend on the time of day.
  const now = endOfDay(new Date());
  const context = { existingEntries: [], today: toLocalDate(now), now };
  const { entries, skipped, questions } = await previewImport(table, {}, context);
  const output = {
    entries,
    skipped: skipped.map((row) => ({ ...row, message: describeSkippedRow(row) })),
    questions: questions.map((question) => ({ ...question, message: describeQuestion(question) })),
  };
  console.log(JSON.stringify(output, null, 2));
}

printPreview(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof ImportError ? describeImportError(error) : error.message);
  process.exitCode = 1;
});
