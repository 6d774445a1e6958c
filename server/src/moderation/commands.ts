import type { OperatorCommand } from '../commands/operator-command.js';
import { quoteText } from '../commands/quote-text.js';
import { SetupError } from '../config.js';
import { IdSchema } from '../http/schemas.js';
import {
  listReportedCampaigns,
  markCampaignRemoved,
  resolveReports,
  type ReportedCampaign,
} from './queries.js';

function formatReportedCampaign({ id, title, brandName, reports }: ReportedCampaign): string {
  const reportLines = reports.map(({ reason, comment }) =>
    `  ${reason} ${comment && quoteText(comment)}`.trimEnd(),
  );
  return [`${id} ${quoteText(title)} by ${quoteText(brandName)}`, ...reportLines].join('\n');
}

function parseCampaignId(argument: string | undefined): string {
  const campaignId = IdSchema.safeParse(argument).data;
  if (!campaignId) throw new SetupError(`CAMPAIGN_ID must be a UUID; received "${argument}".`);
  return campaignId;
}

export const moderationCommands: OperatorCommand[] = [
  {
    name: 'list-reports',
    parameterNames: [],
    summary: 'List the campaigns with open reports, most reported first',
    async run({ pool }) {
      const campaigns = await listReportedCampaigns(pool);
      return campaigns.map(formatReportedCampaign).join('\n\n') || 'No report is open.';
    },
  },
  {
    name: 'remove-campaign',
    parameterNames: ['CAMPAIGN_ID'],
    summary: 'Take a campaign down for good and close its reports',
    async run({ pool, clock }, [argument]) {
      const campaignId = parseCampaignId(argument);
      if (!(await markCampaignRemoved(pool, campaignId)))
        throw new SetupError(`No published campaign has the id ${campaignId}.`);
      const reportCount = await resolveReports(pool, campaignId, clock.getNow());
      return `Removed campaign ${campaignId}. Reports closed: ${reportCount}. Issued coupons stay valid.`;
    },
  },
  {
    name: 'dismiss-reports',
    parameterNames: ['CAMPAIGN_ID'],
    summary: 'Close the reports of a campaign and leave it running',
    async run({ pool, clock }, [argument]) {
      return `Reports closed: ${await resolveReports(pool, parseCampaignId(argument), clock.getNow())}.`;
    },
  },
];
