import { CampaignAnalyticsScreen } from '../../screens/analytics/CampaignAnalyticsScreen';
import { Stack } from '../stack';

export type AnalyticsRoutes = {
  CampaignAnalytics: { campaignId: string };
};

export const analyticsScreens = (
  <Stack.Group>
    <Stack.Screen name="CampaignAnalytics" component={CampaignAnalyticsScreen} />
  </Stack.Group>
);
