import type { Database } from '@/server/database/connection';

import type { QuotaStore, QuotaUsage } from './types';

const GET_USAGE_SQL = `
  SELECT coalesce(max(cardinality(fingerprints)) FILTER (WHERE quota_date = $2), 0) AS "usedCount",
         coalesce(bool_or($3 = ANY (fingerprints)), false) AS "isCharged"
  FROM guide_quota
  WHERE install_id = $1`;

// ON CONFLICT locks the row and evaluates WHERE on its latest version, across all instances.
const CHARGE_REQUEST_SQL = `
  INSERT INTO guide_quota AS quota (install_id, quota_date, fingerprints)
  VALUES ($1, $2, ARRAY[$3::text])
  ON CONFLICT (install_id, quota_date) DO UPDATE
    SET fingerprints = array_append(array_remove(quota.fingerprints, $3), $3)
    WHERE cardinality(array_remove(quota.fingerprints, $3)) < $4
  RETURNING cardinality(fingerprints) AS "usedCount"`;

export function createPostgresQuotaStore(database: Database): QuotaStore {
  return {
    async getUsage({ installId, quotaDate, fingerprint }) {
      const { rows } = await database.runQuery<QuotaUsage>({
        text: GET_USAGE_SQL,
        values: [installId, quotaDate, fingerprint],
      });
      return rows[0]!;
    },
    async chargeRequest({ installId, quotaDate, fingerprint }, limit) {
      const { rows } = await database.runQuery<{ usedCount: number }>({
        text: CHARGE_REQUEST_SQL,
        values: [installId, quotaDate, fingerprint, limit],
      });
      return rows[0]?.usedCount ?? null;
    },
    deleteUsageBefore: (cutoff) =>
      database.deleteInBatches('guide_quota', 'quota_date < $1', [cutoff]),
  };
}
