import { consumeRateLimit, type RateLimit } from '../http/rate-limit.js';
import { defineRoute } from '../http/route.js';
import { generateDraft } from './generate-draft.js';
import { DraftRequestSchema, GeneratedDraftSchema } from './schemas.js';

const GENERATED_DRAFTS: RateLimit = { name: 'generated_drafts', maxCount: 120, windowSec: 3600 };

export const draftingRoutes = [
  defineRoute({
    method: 'post',
    path: '/ai/draft',
    summary: "Generate an unsaved, editable campaign from the brand's catalogue, stores and history",
    access: 'brandOwner',
    body: DraftRequestSchema,
    response: GeneratedDraftSchema,
    async handle({ context, user, body, now }) {
      await consumeRateLimit(context, GENERATED_DRAFTS, user.id);
      return generateDraft(context, user.id, body, now);
    },
  }),
];
