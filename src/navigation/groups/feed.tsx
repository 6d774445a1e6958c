import { OfferScreen } from '../../screens/feed/OfferScreen';
import { MomentScreen } from '../../screens/moments/MomentScreen';
import { MomentPreviewScreen } from '../../screens/moments/MomentPreviewScreen';
import { Stack } from '../stack';

export type FeedRoutes = {
  Offer: { campaignId: string };
  Moment: { campaignId: string };
  MomentPreview: { campaignId: string };
};

// A scratch or a drag must not be taken for the iOS back swipe.
const GAME_OPTIONS = { gestureEnabled: false };

export const feedScreens = (
  <Stack.Group>
    <Stack.Screen name="Offer" component={OfferScreen} />
    <Stack.Screen name="Moment" component={MomentScreen} options={GAME_OPTIONS} />
    <Stack.Screen name="MomentPreview" component={MomentPreviewScreen} options={GAME_OPTIONS} />
  </Stack.Group>
);
