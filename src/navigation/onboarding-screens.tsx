import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { CloudCheckScreen } from '@/screens/onboarding/CloudCheckScreen';
import { SignInScreen } from '@/screens/onboarding/SignInScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { RecoveryScreen } from '@/screens/recovery/RecoveryScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { JoinServerScreen } from '@/screens/sync/JoinServerScreen';
import { SLIDE_UP, Stack } from './stack';

/** The routes while the device holds no story. The first one opens, except during a recovery. */
export const onboardingScreens = (
  <>
    <Stack.Screen name="CloudCheck" getComponent={() => CloudCheckScreen} />
    <Stack.Screen name="Recovery" getComponent={() => RecoveryScreen} />
    <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
  </>
);

/** The routes that lead to a story, which both onboarding and Settings offer. */
export const restoreScreens = (
  <>
    <Stack.Screen
      name="RecentlyDeleted"
      getComponent={() => RecentlyDeletedScreen}
    />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    <Stack.Screen
      name="JoinServer"
      getComponent={() => JoinServerScreen}
      options={SLIDE_UP}
    />
  </>
);
