import { revokeAppleGrantJob } from '../apple/jobs.js';
import type { Job } from '../jobs/job.js';

export const accountJobs: Job[] = [revokeAppleGrantJob];
