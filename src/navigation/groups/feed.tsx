import { OfferScreen } from '../../screens/feed/OfferScreen';
import { MomentScreen } from '../../screens/moments/MomentScreen';
import { MomentPreviewScreen } from '../../screens/moments/MomentPreviewScreen';
import { Stack } from '../stack';

export type FeedRoutes = {
  Offer: { campaignId: string };
  Moment: { campaignId: string };
  MomentPreview: { campaignId: string };
};

export const feedScreens = (
  <Stack.Group>
    <Stack.Screen name="Offer" component={OfferScreen} />
    <Stack.Screen name="Moment" component={MomentScreen} />
    <Stack.Screen name="MomentPreview" component={MomentPreviewScreen} />
  </Stack.Group>
);
