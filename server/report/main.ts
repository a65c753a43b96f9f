import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runCommand } from '@/server/commandLine';
import { readDatabaseUrl } from '@/server/config';

import { loadReportData } from './loadReportData';
import { parseArguments } from './parseArguments';
import { renderReport } from './renderReport';

runCommand(async () => {
  const { outputPath, ...options } = parseArguments(process.argv.slice(2), new Date());
  const data = await loadReportData(readDatabaseUrl(process.env), options);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, renderReport(data, options));
  console.log(`Wrote the report for ${options.from} to ${options.to}: ${outputPath}`);
});
