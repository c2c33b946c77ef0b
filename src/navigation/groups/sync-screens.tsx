import { CloudScreen } from '@/screens/sync/CloudScreen';
import { ConnectServerScreen } from '@/screens/sync/ConnectServerScreen';
import { EarlierVersionsScreen } from '@/screens/sync/EarlierVersionsScreen';
import { JoinServerScreen } from '@/screens/sync/JoinServerScreen';
import { SLIDE_UP, Stack } from '../stack';

/** Onboarding has this route too. */
export const joinServerScreen = (
  <Stack.Screen
    name="JoinServer"
    getComponent={() => JoinServerScreen}
    options={SLIDE_UP}
  />
);

export const syncScreens = (
  <>
    <Stack.Screen name="Cloud" getComponent={() => CloudScreen} />
    <Stack.Screen
      name="ConnectServer"
      getComponent={() => ConnectServerScreen}
      options={SLIDE_UP}
    />
    {joinServerScreen}
    <Stack.Screen
      name="EarlierVersions"
      getComponent={() => EarlierVersionsScreen}
    />
  </>
);
