import { parseArgs } from 'node:util';

import { addLocalDays, isLocalDate, type LocalDate } from '@/data/dates';
import { toUtcDate } from '@/server/utcDates';

import type { ReportOptions } from './types';

/** Long enough that the range contains installs old enough for the 30-day return rate. */
const DEFAULT_DAY_COUNT = 90;

const USAGE =
  'Usage: npm run report -- [--from YYYY-MM-DD] [--to YYYY-MM-DD] [--output FILE] [--notes]';

function parseFlags(args: string[]) {
  try {
    return parseArgs({
      args,
      options: {
        from: { type: 'string' },
        to: { type: 'string' },
        output: { type: 'string', default: 'build/report.html' },
        notes: { type: 'boolean', default: false },
      },
    }).values;
  } catch (error) {
    throw new Error(`${(error as Error).message}\n${USAGE}`);
  }
}

function parseDateFlag(flag: string, value: string): LocalDate {
  if (isLocalDate(value)) return value;
  throw new Error(`${flag} must be a date as YYYY-MM-DD, received "${value}"`);
}

export function parseArguments(args: string[], now: Date): ReportOptions & { outputPath: string } {
  const flags = parseFlags(args);
  const to = parseDateFlag('--to', flags.to ?? toUtcDate(now));
  const from = parseDateFlag('--from', flags.from ?? addLocalDays(to, 1 - DEFAULT_DAY_COUNT));
  if (from > to) throw new Error(`--from (${from}) must not be after --to (${to})`);
  return { from, to, includeNotes: flags.notes, now, outputPath: flags.output };
}
