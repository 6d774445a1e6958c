import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { AppText, Screen, TabBar } from '../../src/components/ui';
import { getRevealingOffset } from '../../src/components/ui/ChipScroller';
import { renderInProviders } from '../support';

it.each([
  ['a chip cut off at the left', 80, 60],
  ['a visible chip', 300, 100],
  ['a chip cut off at the right', 400, 180],
])('scrolls no further than needed to show %s', (_description, x, expectedOffset) => {
  expect(getRevealingOffset({ x, width: 80 }, 320, 100)).toBe(expectedOffset);
});

it('scrolls a screen to the top when its active tab is pressed', async () => {
  const Tab = createBottomTabNavigator();
  const ScrollingScreen = () => (
    <Screen>
      <AppText>Content</AppText>
    </Screen>
  );
  await renderInProviders(
    <NavigationContainer>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} icons={{}} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Profile" component={ScrollingScreen} />
        <Tab.Screen name="List" component={ScrollingScreen} />
      </Tab.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
});
