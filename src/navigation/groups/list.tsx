import { BestDealScreen } from '../../screens/list/BestDealScreen';
import { ListComparisonScreen } from '../../screens/list/ListComparisonScreen';
import { Stack } from '../stack';

export type ListRoutes = {
  BestDeal: { listItemId: string };
  ListComparison: undefined;
};

export const listScreens = (
  <Stack.Group>
    <Stack.Screen name="BestDeal" component={BestDealScreen} />
    <Stack.Screen name="ListComparison" component={ListComparisonScreen} />
  </Stack.Group>
);
