import { CampaignBuilderScreen } from '../../screens/campaigns/CampaignBuilderScreen';
import { CampaignEditorScreen } from '../../screens/campaigns/CampaignEditorScreen';
import { CampaignScreen } from '../../screens/campaigns/CampaignScreen';
import { Stack } from '../stack';

export type CampaignsRoutes = {
  CampaignBuilder: { campaignId?: string } | undefined;
  Campaign: { campaignId: string };
  CampaignEditor: { campaignId: string };
};

export const campaignsScreens = (
  <Stack.Group>
    <Stack.Screen name="CampaignBuilder" component={CampaignBuilderScreen} />
    <Stack.Screen name="Campaign" component={CampaignScreen} />
    <Stack.Screen name="CampaignEditor" component={CampaignEditorScreen} />
  </Stack.Group>
);
