import type { Brand } from '../brands/schemas.js';
import { executeStatement, queryRows, type Database } from '../database/query.js';
import type { Report } from './schemas.js';

export interface ReportedCampaign {
  id: string;
  title: string;
  brandName: string;
  reports: Report[];
}

/** A repeated report replaces the user's earlier one. Returns false if no such campaign was ever published. */
export async function upsertReport(
  database: Database,
  reporterId: string,
  campaignId: string,
  report: Report,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO campaign_reports (reporter_id, campaign_id, reason, comment, reported_at)
     SELECT $1, id, $3, $4, $5 FROM campaigns WHERE id = $2 AND state <> 'draft'
     ON CONFLICT (reporter_id, campaign_id)
     DO UPDATE SET reason = $3, comment = $4, reported_at = $5, resolved_at = NULL`,
    [reporterId, campaignId, report.reason, report.comment, now],
  );
  return rowCount > 0;
}

export function listReportedCampaigns(database: Database) {
  return queryRows<ReportedCampaign>(
    database,
    `SELECT campaigns.id, title, brands.name AS brand_name,
       json_agg(json_build_object('reason', reason, 'comment', comment) ORDER BY reported_at) AS reports
     FROM campaign_reports JOIN campaigns ON campaigns.id = campaign_id JOIN brands ON brands.id = brand_id
     WHERE resolved_at IS NULL
     GROUP BY campaigns.id, brands.id ORDER BY count(*) DESC, min(reported_at)`,
  );
}

/** Returns the number of reports that were open. */
export function resolveReports(database: Database, campaignId: string, now: Date): Promise<number> {
  return executeStatement(
    database,
    'UPDATE campaign_reports SET resolved_at = $2 WHERE campaign_id = $1 AND resolved_at IS NULL',
    [campaignId, now],
  );
}

/** Returns false if no such campaign was ever published. */
export async function markCampaignRemoved(database: Database, campaignId: string): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    "UPDATE campaigns SET state = 'removed' WHERE id = $1 AND state <> 'draft'",
    [campaignId],
  );
  return rowCount > 0;
}

/** Returns false if the brand does not exist. The no-op update makes a repeated call count as a row too. */
export async function insertHiddenBrand(
  database: Database,
  userId: string,
  brandId: string,
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO hidden_brands (user_id, brand_id) SELECT $1, id FROM brands WHERE id = $2
     ON CONFLICT (user_id, brand_id) DO UPDATE SET brand_id = $2`,
    [userId, brandId],
  );
  return rowCount > 0;
}

export async function deleteHiddenBrand(database: Database, userId: string, brandId: string) {
  await executeStatement(database, 'DELETE FROM hidden_brands WHERE user_id = $1 AND brand_id = $2', [
    userId,
    brandId,
  ]);
}

/** Ordered by name. The cursor is the id of the previous page's last brand. */
export function listHiddenBrands(
  database: Database,
  userId: string,
  afterBrandId: string | null,
  limit: number,
) {
  return queryRows<Brand>(
    database,
    `SELECT id, name, category, logo_url FROM hidden_brands JOIN brands ON brands.id = brand_id
     WHERE user_id = $1 AND ($2::uuid IS NULL OR (name, id) > (SELECT name, id FROM brands WHERE id = $2))
     ORDER BY name, id LIMIT $3`,
    [userId, afterBrandId, limit],
  );
}
