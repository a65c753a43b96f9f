import { NOTE_EVENT_NAME } from '@/data/analytics/eventCatalog';

// Every query takes the range's first date as $1 and its last date as $2, and runs in UTC.
const IN_RANGE =
  'occurred_at >= $1::date::timestamptz AND occurred_at < ($2::date + 1)::timestamptz';

const TOP_ROW_COUNT = 10;
export const MAX_NOTE_COUNT = 500;

/** Covers all retained events, because an install's first date may precede the range. */
const INSTALL_DATES = `
  SELECT install_id, active_date, min(active_date) OVER (PARTITION BY install_id) AS first_date
  FROM (SELECT install_id, occurred_at::date AS active_date FROM events GROUP BY 1, 2) AS dates`;

export const TOTALS_SQL = `
  WITH installs AS (
    SELECT min(occurred_at)::date >= $1 AS is_new
    FROM events GROUP BY install_id HAVING bool_or(${IN_RANGE})
  )
  SELECT count(*)::int AS "eventCount",
         (SELECT count(*)::int FROM installs) AS "activeInstallCount",
         (SELECT count(*)::int FROM installs WHERE is_new) AS "newInstallCount",
         count(*) FILTER (WHERE name = 'entry_saved')::int AS "tastingCount",
         count(*) FILTER (WHERE name = 'style_searched')::int AS "searchCount",
         count(*) FILTER (WHERE name = 'style_searched' AND props @> '{"resultCount": 0}')::int
           AS "emptySearchCount"
  FROM events WHERE ${IN_RANGE}`;

export const DAILY_ACTIVITY_SQL = `
  SELECT to_char(active_date, 'YYYY-MM-DD') AS date,
         count(*)::int AS "activeCount",
         count(*) FILTER (WHERE active_date = first_date)::int AS "newCount"
  FROM (${INSTALL_DATES}) AS install_dates
  WHERE active_date BETWEEN $1 AND $2
  GROUP BY active_date ORDER BY active_date`;

/** $3 is today. An install is eligible for an offset once that date has ended. */
export const RETURN_RATES_SQL = `
  SELECT day_offset AS "dayOffset",
         count(*) FILTER (WHERE active_date = first_date)::int AS "eligibleCount",
         count(*) FILTER (WHERE active_date = first_date + day_offset)::int AS "returnedCount"
  FROM (VALUES (1), (7), (30)) AS offsets (day_offset)
  LEFT JOIN (${INSTALL_DATES}) AS install_dates
    ON first_date BETWEEN $1 AND $2 AND first_date + day_offset < $3
  GROUP BY day_offset ORDER BY day_offset`;

export const FUNNEL_SQL = `
  WITH installs AS (
    SELECT install_id,
           min(occurred_at) FILTER (WHERE name <> 'entry_saved') AS first_searched_at,
           max(occurred_at) FILTER (WHERE name = 'entry_saved') AS last_logged_at
    FROM events
    WHERE ${IN_RANGE} AND name IN ('style_searched', 'styles_filtered', 'entry_saved')
    GROUP BY install_id
  ), viewers AS (
    SELECT bool_or(occurred_at <= last_logged_at) AS has_logged
    FROM events JOIN installs USING (install_id)
    WHERE ${IN_RANGE} AND name = 'style_viewed' AND occurred_at >= first_searched_at
    GROUP BY install_id
  )
  SELECT (SELECT count(first_searched_at)::int FROM installs) AS "searchedCount",
         count(*)::int AS "viewedCount",
         count(*) FILTER (WHERE has_logged)::int AS "loggedCount"
  FROM viewers`;

/** $3 holds the properties that an event must contain. */
export const COMBINATIONS_SQL = `
  SELECT "flavorTags", origins, count(*)::int AS count,
         count(*) FILTER (WHERE is_narrowed)::int AS "narrowedCount"
  FROM (
    SELECT coalesce(props->'flavorTags', '[]') AS "flavorTags",
           coalesce(props->'origins', '[]') AS origins,
           props->'familyIds' <> '[]' OR props->'ranges' <> '[]'
             OR 'true' IN (props->'hasQuery', props->'bookmarkedOnly', props->'untastedOnly')
             AS is_narrowed
    FROM events WHERE ${IN_RANGE} AND name = 'styles_filtered' AND props @> $3
  ) AS filters
  WHERE "flavorTags" <> '[]' OR origins <> '[]'
  GROUP BY 1, 2 ORDER BY count DESC, 1, 2 LIMIT ${TOP_ROW_COUNT}`;

/** Counts the events named $3 that contain the properties $5, by their property $4. */
export const VALUE_COUNTS_SQL = `
  SELECT props->>$4 AS value, count(*)::int AS count
  FROM events WHERE ${IN_RANGE} AND name = $3 AND props->>$4 IS NOT NULL AND props @> $5
  GROUP BY 1 ORDER BY count DESC, 1 LIMIT ${TOP_ROW_COUNT}`;

/** One import can earn several stamps in the same millisecond, so the highest count breaks ties. */
export const STAMP_COUNTS_SQL = `
  SELECT stamp_count::text AS value, count(*)::int AS count
  FROM (
    SELECT DISTINCT ON (install_id) coalesce((props->'stampCount')::int, 0) AS stamp_count
    FROM events
    WHERE ${IN_RANGE} AND name IN ('passport_viewed', 'stamp_earned', 'journal_cleared')
    ORDER BY install_id, occurred_at DESC, stamp_count DESC
  ) AS latest_counts
  GROUP BY stamp_count ORDER BY stamp_count`;

export const STORAGE_FAULTS_SQL = `
  SELECT props->>'kind' AS kind, count(*)::int AS count,
         count(DISTINCT install_id)::int AS "installCount"
  FROM events WHERE ${IN_RANGE} AND name = 'storage_fault'
  GROUP BY 1 ORDER BY count DESC, 1`;

export const NOTES_SQL = `
  SELECT to_char(occurred_at, 'YYYY-MM-DD') AS date, props->>'styleId' AS "styleId",
         props->>'note' AS note
  FROM events WHERE ${IN_RANGE} AND name = '${NOTE_EVENT_NAME}' AND props->>'note' <> ''
  ORDER BY occurred_at DESC LIMIT ${MAX_NOTE_COUNT}`;
