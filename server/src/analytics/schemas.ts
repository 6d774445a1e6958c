import { z } from 'zod';
import { MAX_PAGE_SIZE } from '../http/pagination.js';
import { allowNull, IdSchema } from '../http/schemas.js';
import { AgeBandSchema } from '../users/schemas.js';

export const ViewBatchSchema = z.object({ campaignIds: z.array(IdSchema).max(MAX_PAGE_SIZE) });

export const AnalyticsQuerySchema = z.object({
  dayCount: z.coerce
    .number()
    .int()
    .min(1)
    .max(90)
    .default(14)
    .describe("Days up to today, in the brand's time zone"),
  campaignId: IdSchema.optional(),
});

const CountsSchema = z
  .object({ viewCount: z.int(), playCount: z.int(), winCount: z.int(), redemptionCount: z.int() })
  .meta({ id: 'ActivityCounts' });

export type ActivityCounts = z.output<typeof CountsSchema>;

export const AnalyticsSchema = z
  .object({
    days: z.array(z.object({ day: z.iso.date(), ...CountsSchema.shape })),
    totals: CountsSchema,
    redemptionRate: z
      .number()
      .nullable()
      .describe('Redemptions per win in the period, at most 1; null without a win'),
    stores: z
      .array(z.object({ id: z.string(), name: z.string(), redemptionCount: z.int() }))
      .describe('The 50 busiest'),
  })
  .meta({ id: 'Analytics' });

const PeopleCountSchema = z.int().nullable().describe('Distinct people; null when the group is hidden');

const SegmentsSchema = z
  .object({
    ageBands: z.array(z.object({ ageBand: AgeBandSchema, peopleCount: PeopleCountSchema })),
    ageTotal: PeopleCountSchema,
    areas: z.array(
      z.object({
        name: z.string().nullable().describe('Null for all other areas'),
        peopleCount: PeopleCountSchema,
      }),
    ),
    areaTotal: PeopleCountSchema,
  })
  .meta({ id: 'Segments' });

export type Segments = z.output<typeof SegmentsSchema>;

const SurveyResultsSchema = z
  .object({
    respondentCount: PeopleCountSchema,
    questions: z.array(
      z.object({
        kind: z.enum(['choice', 'rating']),
        text: z.string(),
        choices: z.array(z.object({ label: z.string(), peopleCount: PeopleCountSchema })),
      }),
    ),
  })
  .meta({ id: 'SurveyResults' });

export type SurveyResults = z.output<typeof SurveyResultsSchema>;

const SnapshotSchema = z.object({
  minGroupSize: z.int(),
  computedAt: z.date().nullable().describe('Null, like the results, before the first nightly refresh'),
});

export const BrandInsightsSchema = SnapshotSchema.extend({ segments: allowNull(SegmentsSchema) }).meta({
  id: 'BrandInsights',
});

export const SurveyInsightsSchema = SnapshotSchema.extend({ results: allowNull(SurveyResultsSchema) }).meta({
  id: 'SurveyInsights',
});
