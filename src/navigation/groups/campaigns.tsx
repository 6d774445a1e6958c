import { CampaignBuilderScreen } from '../../screens/campaigns/CampaignBuilderScreen';
import { Stack } from '../stack';

export type CampaignsRoutes = {
  CampaignBuilder: { campaignId?: string } | undefined;
};

export const campaignsScreens = (
  <Stack.Group>
    <Stack.Screen name="CampaignBuilder" component={CampaignBuilderScreen} />
  </Stack.Group>
);
