import { ReportCampaignScreen } from '../../screens/profile/ReportCampaignScreen';
import { Stack } from '../stack';

export type ProfileRoutes = {
  ReportCampaign: { campaignId: string; brandId: string; brandName: string };
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="ReportCampaign" component={ReportCampaignScreen} />
  </Stack.Group>
);
