import { CloudCheckScreen } from '@/screens/onboarding/CloudCheckScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { Stack } from '../stack';
import { restoreScreen } from './backup-screens';
import { joinServerScreen } from './sync-screens';

/** The routes while the device holds no story. The first one opens, except during a recovery. */
export const onboardingScreens = (
  <>
    <Stack.Screen name="CloudCheck" getComponent={() => CloudCheckScreen} />
    <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
    {joinServerScreen}
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    {restoreScreen}
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <Stack.Screen
      name="RecentlyDeleted"
      getComponent={() => RecentlyDeletedScreen}
    />
  </>
);
