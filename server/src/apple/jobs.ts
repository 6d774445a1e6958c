import type { Database } from '../database/query.js';
import { enqueueJob, type Job } from '../jobs/job.js';
import { revokeGrant } from './grants.js';
import { listGrants } from './queries.js';
import { RevocationPayloadSchema } from './schemas.js';

/** The worker's backoff spreads this many attempts over more than a day. */
const MAX_ATTEMPT_COUNT = 16;

export const revokeAppleGrantJob: Job = {
  name: 'revoke_apple_grant',
  run: (context, payload) =>
    revokeGrant(context, RevocationPayloadSchema.parse(payload).encryptedRefreshToken),
};

/** Revocation is a job, so that an outage at Apple neither blocks a deletion nor leaves the grant active. */
export async function enqueueGrantRevocations(database: Database, userId: string): Promise<void> {
  for (const grant of await listGrants(database, userId)) {
    await enqueueJob(database, revokeAppleGrantJob.name, grant, MAX_ATTEMPT_COUNT);
  }
}
