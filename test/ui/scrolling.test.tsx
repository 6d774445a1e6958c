import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { AppText, Screen, TabBar } from '../../src/components/ui';
import { getCenteringOffset } from '../../src/components/ui/ChipScroller';
import { renderInProviders } from '../support';

it.each([
  ['first', 20, 0],
  ['middle', 260, 140],
  ['last', 500, 280],
])('scrolls the %s chip of a 600 px line into a 320 px viewport', (_position, x, expectedOffset) => {
  expect(getCenteringOffset({ x, width: 80 }, 320, 280)).toBe(expectedOffset);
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
