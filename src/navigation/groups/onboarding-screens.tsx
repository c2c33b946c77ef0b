import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { Stack } from '../stack';

/** The routes while the device holds no story. The first one opens. */
export const onboardingScreens = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
  </>
);
