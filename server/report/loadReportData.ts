import type { Client, QueryResultRow } from 'pg';

import type { EventName, EventProps } from '@/data/analytics/eventCatalog';
import { connectClient } from '@/server/database/connection';
import { toUtcDate } from '@/server/utcDates';

import * as queries from './queries';
import type { Funnel, ReportData, ReportOptions, Totals, ValueCount } from './types';

async function queryReportData(client: Client, options: ReportOptions): Promise<ReportData> {
  async function selectRows<Row extends QueryResultRow>(sql: string, ...values: unknown[]) {
    return (await client.query<Row>(sql, [options.from, options.to, ...values])).rows;
  }

  function countValues<Name extends EventName>(
    name: Name,
    property: keyof EventProps<Name>,
    requiredProps: Partial<EventProps<Name>> = {},
  ) {
    return selectRows<ValueCount>(queries.VALUE_COUNTS_SQL, name, property, requiredProps);
  }

  return {
    totals: (await selectRows<Totals>(queries.TOTALS_SQL))[0]!,
    dailyActivity: await selectRows(queries.DAILY_ACTIVITY_SQL),
    returnRates: await selectRows(queries.RETURN_RATES_SQL, toUtcDate(options.now)),
    funnel: (await selectRows<Funnel>(queries.FUNNEL_SQL))[0]!,
    topCombinations: await selectRows(queries.COMBINATIONS_SQL, {}),
    emptyCombinations: await selectRows(queries.COMBINATIONS_SQL, { resultCount: 0 }),
    viewedStyles: await countValues('style_viewed', 'styleId'),
    bookmarkedStyles: await countValues('bookmark_changed', 'styleId', { isBookmarked: true }),
    loggedStyles: await countValues('entry_saved', 'styleId'),
    stampCounts: await selectRows(queries.STAMP_COUNTS_SQL),
    earnedFamilies: await countValues('stamp_earned', 'familyId'),
    guideOutcomes: await countValues('guide_asked', 'outcome'),
    storageFaults: await selectRows(queries.STORAGE_FAULTS_SQL),
    notes: options.includeNotes ? await selectRows(queries.NOTES_SQL) : null,
  };
}

export async function loadReportData(
  databaseUrl: string,
  options: ReportOptions,
): Promise<ReportData> {
  const client = await connectClient(databaseUrl);
  try {
    const { rowCount } = await client.query("SELECT WHERE to_regclass('events') IS NOT NULL");
    if (rowCount === 0) {
      throw new Error(
        'The database at DATABASE_URL has no events table; `npm run server` creates it',
      );
    }
    // One snapshot keeps the figures consistent with each other while events arrive.
    await client.query(`
      BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY;
      SET LOCAL TIME ZONE 'UTC';
      SET LOCAL work_mem = '64MB'`);
    return await queryReportData(client, options);
  } finally {
    await client.end();
  }
}
