import { accountCommands } from './accounts/commands.js';
import { accountRoutes } from './accounts/routes.js';
import { analyticsJobs } from './analytics/jobs.js';
import { analyticsRoutes } from './analytics/routes.js';
import { revokeAppleGrantJob } from './apple/jobs.js';
import { appleRoutes } from './apple/routes.js';
import { authJobs } from './auth/jobs.js';
import { authRoutes } from './auth/routes.js';
import { billingCommands } from './billing/commands.js';
import { billingJobs } from './billing/jobs.js';
import { billingRoutes } from './billing/routes.js';
import { brandRoutes } from './brands/routes.js';
import { campaignRoutes } from './campaigns/routes.js';
import { catalogueRoutes } from './catalogue/routes.js';
import { cityRoutes } from './cities/routes.js';
import type { OperatorCommand } from './commands/operator-command.js';
import { expireCouponsJob } from './coupons/jobs.js';
import { couponRoutes } from './coupons/routes.js';
import { dealRoutes } from './deals/routes.js';
import { draftingRoutes } from './drafting/routes.js';
import { feedRoutes } from './feed/routes.js';
import { healthRoutes } from './http/health-routes.js';
import type { Route } from './http/route.js';
import { titleFontRoutes } from './http/title-fonts.js';
import type { Job } from './jobs/job.js';
import { legalRoutes } from './legal/routes.js';
import { listRoutes } from './list/routes.js';
import { deleteUnusedMediaJob } from './media/jobs.js';
import { mediaRoutes } from './media/routes.js';
import { menuImportJobs } from './menu-import/jobs.js';
import { menuImportRoutes } from './menu-import/routes.js';
import { moderationCommands } from './moderation/commands.js';
import { moderationRoutes } from './moderation/routes.js';
import { noticeRoutes } from './notices/routes.js';
import { deleteElapsedCooldownsJob } from './plays/jobs.js';
import { playRoutes } from './plays/routes.js';
import { redemptionRoutes } from './redemptions/routes.js';
import { staffRoutes } from './staff/routes.js';
import { storeRoutes } from './stores/routes.js';
import { userRoutes } from './users/routes.js';

/** Express tries routes in order, so the most frequent come first. */
export const ROUTES: readonly Route[] = [
  ...healthRoutes,
  ...feedRoutes,
  ...couponRoutes,
  ...playRoutes,
  ...redemptionRoutes,
  ...authRoutes,
  ...userRoutes,
  ...brandRoutes,
  ...mediaRoutes,
  ...campaignRoutes,
  ...accountRoutes,
  ...appleRoutes,
  ...legalRoutes,
  ...titleFontRoutes,
  ...moderationRoutes,
  ...menuImportRoutes,
  ...storeRoutes,
  ...staffRoutes,
  ...cityRoutes,
  ...catalogueRoutes,
  ...draftingRoutes,
  ...listRoutes,
  ...dealRoutes,
  ...noticeRoutes,
  ...analyticsRoutes,
  ...billingRoutes,
];

export const JOBS: readonly Job[] = [
  expireCouponsJob,
  deleteElapsedCooldownsJob,
  deleteUnusedMediaJob,
  ...authJobs,
  ...menuImportJobs,
  ...analyticsJobs,
  ...billingJobs,
  revokeAppleGrantJob,
];

export const OPERATOR_COMMANDS: readonly OperatorCommand[] = [
  ...accountCommands,
  ...billingCommands,
  ...moderationCommands,
];
