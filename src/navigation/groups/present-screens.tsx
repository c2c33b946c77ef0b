import { MomentChecklistScreen } from '@/screens/moment-selection/MomentChecklistScreen';
import { PresentSetupScreen } from '@/screens/present/PresentSetupScreen';
import { SlideshowScreen } from '@/screens/present/SlideshowScreen';
import { ShareCardScreen } from '@/screens/share-card/ShareCardScreen';
import { VideoScreen } from '@/screens/video/VideoScreen';
import { FADE, SLIDE_UP, Stack } from '../stack';

export const presentScreens = (
  <>
    <Stack.Screen
      name="MomentChecklist"
      getComponent={() => MomentChecklistScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="PresentSetup"
      getComponent={() => PresentSetupScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="Slideshow"
      getComponent={() => SlideshowScreen}
      options={{
        ...FADE,
        gestureEnabled: false,
        autoHideHomeIndicator: true,
        statusBarHidden: true,
      }}
    />
    <Stack.Screen
      name="ShareCard"
      getComponent={() => ShareCardScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen name="Video" getComponent={() => VideoScreen} />
  </>
);
