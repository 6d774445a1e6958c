import { DeleteAccountScreen } from '../../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { HiddenBrandsScreen } from '../../screens/profile/HiddenBrandsScreen';
import { ReportCampaignScreen } from '../../screens/profile/ReportCampaignScreen';
import { Stack } from '../stack';

export type ProfileRoutes = {
  DeleteAccount: undefined;
  EditProfile: undefined;
  HiddenBrands: undefined;
  ReportCampaign: { campaignId: string; brandId: string; brandName: string };
};

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="HiddenBrands" component={HiddenBrandsScreen} />
    <Stack.Screen name="ReportCampaign" component={ReportCampaignScreen} />
  </Stack.Group>
);
