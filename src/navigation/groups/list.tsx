import { BestDealScreen } from '../../screens/list/BestDealScreen';
import { Stack } from '../stack';

export type ListRoutes = {
  BestDeal: { listItemId: string };
};

export const listScreens = (
  <Stack.Group>
    <Stack.Screen name="BestDeal" component={BestDealScreen} />
  </Stack.Group>
);
