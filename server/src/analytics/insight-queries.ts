import type { z } from 'zod';
import { executeStatement, queryOptionalRow, queryRows, type Database } from '../database/query.js';
import type { SurveyConfigSchema } from '../formats/survey.js';
import type { Segments, SurveyResults } from './schemas.js';

export interface PlayerGroup {
  ageBand: string | null;
  homeArea: string | null;
  peopleCount: number;
}

export interface SurveyCampaign {
  id: string;
  config: z.output<typeof SurveyConfigSchema>;
  /** The latest answers of each respondent, counted by question and choice. */
  choiceCounts: { questionIndex: number; choiceIndex: number; peopleCount: number }[];
}

/** Brands that have published a campaign and have no snapshot newer than `cutoff`. */
export async function listBrandIdsToRefresh(database: Database, cutoff: Date): Promise<string[]> {
  const brands = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM brands
     WHERE owner_id IS NOT NULL
       AND EXISTS (SELECT FROM campaigns WHERE brand_id = brands.id AND state <> 'draft')
       AND NOT EXISTS (SELECT FROM brand_insights WHERE brand_id = brands.id AND computed_at > $1)`,
    [cutoff],
  );
  return brands.map(({ id }) => id);
}

export function listPlayerGroups(database: Database, brandId: string) {
  return queryRows<PlayerGroup>(
    database,
    `SELECT age_band, home_area, count(*) AS people_count FROM users
     WHERE id IN (SELECT user_id FROM plays JOIN campaigns ON campaigns.id = campaign_id WHERE brand_id = $1)
     GROUP BY age_band, home_area ORDER BY people_count DESC, home_area`,
    [brandId],
  );
}

export function listSurveyCampaigns(database: Database, brandId: string) {
  return queryRows<SurveyCampaign>(
    database,
    `SELECT id, config, (
       SELECT coalesce(json_agg(counts), '[]') FROM (
         SELECT question_number - 1 AS "questionIndex", choice_index AS "choiceIndex", count(*) AS "peopleCount"
         FROM (
           SELECT DISTINCT ON (user_id) answers FROM plays
           WHERE campaign_id = campaigns.id AND answers IS NOT NULL ORDER BY user_id, started_at DESC
         ) AS latest,
           jsonb_array_elements(answers -> 'choiceIndexes') WITH ORDINALITY AS answer (choice_index, question_number)
         GROUP BY question_number, choice_index
       ) AS counts
     ) AS choice_counts
     FROM campaigns WHERE brand_id = $1 AND format = 'survey' AND state <> 'draft'`,
    [brandId],
  );
}

export async function saveSnapshot(
  database: Database,
  brandId: string,
  snapshot: { segments: Segments; surveysByCampaignId: Record<string, SurveyResults> },
  now: Date,
) {
  await executeStatement(
    database,
    `INSERT INTO brand_insights (brand_id, segments, surveys_by_campaign_id, computed_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (brand_id) DO UPDATE SET segments = $2, surveys_by_campaign_id = $3, computed_at = $4`,
    [brandId, snapshot.segments, snapshot.surveysByCampaignId, now],
  );
}

export function findSegments(database: Database, brandId: string) {
  return queryOptionalRow<{ segments: Segments; computedAt: Date }>(
    database,
    'SELECT segments, computed_at FROM brand_insights WHERE brand_id = $1',
    [brandId],
  );
}

export function findSurveyResults(database: Database, campaignId: string) {
  return queryOptionalRow<{ results: SurveyResults; computedAt: Date }>(
    database,
    `SELECT surveys_by_campaign_id -> id::text AS results, computed_at FROM campaigns JOIN brand_insights USING (brand_id)
     WHERE id = $1 AND surveys_by_campaign_id ? id::text`,
    [campaignId],
  );
}
