import { EmailCodeScreen } from '../../screens/onboarding/EmailCodeScreen';
import { LanguageScreen } from '../../screens/onboarding/LanguageScreen';
import { SignInScreen } from '../../screens/onboarding/SignInScreen';
import { Stack } from '../stack';

export type OnboardingRoutes = {
  Language: undefined;
  SignIn: undefined;
  EmailCode: { email: string };
};

export const onboardingScreens = (
  <Stack.Group>
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
  </Stack.Group>
);
