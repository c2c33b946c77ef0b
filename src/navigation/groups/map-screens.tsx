import { LifeMapScreen } from '@/screens/map/LifeMapScreen';
import { MomentMapScreen } from '@/screens/map/MomentMapScreen';
import { PlaceMomentsScreen } from '@/screens/map/PlaceMomentsScreen';
import { Stack } from '../stack';

/** From iOS 26, a swipe anywhere on a screen goes back, which would take over a pan. */
const MAP_OPTIONS = { fullScreenGestureEnabled: false };

export const mapScreens = (
  <>
    <Stack.Screen
      name="MomentMap"
      getComponent={() => MomentMapScreen}
      options={MAP_OPTIONS}
    />
    <Stack.Screen
      name="LifeMap"
      getComponent={() => LifeMapScreen}
      options={MAP_OPTIONS}
    />
    <Stack.Screen name="PlaceMoments" getComponent={() => PlaceMomentsScreen} />
  </>
);
