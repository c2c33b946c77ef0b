import { lazy } from 'react';
import { Stack } from '../stack';

const LifeMapScreen = lazy(async () => ({
  default: (await import('@/screens/map/LifeMapScreen')).LifeMapScreen,
}));
const MomentMapScreen = lazy(async () => ({
  default: (await import('@/screens/map/MomentMapScreen')).MomentMapScreen,
}));
const PlaceMomentsScreen = lazy(async () => ({
  default: (await import('@/screens/map/PlaceMomentsScreen'))
    .PlaceMomentsScreen,
}));

/** From iOS 26, a swipe anywhere on a screen goes back, which would take over a pan. */
const MAP_OPTIONS = { fullScreenGestureEnabled: false };

export const mapScreens = (
  <>
    <Stack.Screen
      name="MomentMap"
      component={MomentMapScreen}
      options={MAP_OPTIONS}
    />
    <Stack.Screen
      name="LifeMap"
      component={LifeMapScreen}
      options={MAP_OPTIONS}
    />
    <Stack.Screen name="PlaceMoments" component={PlaceMomentsScreen} />
  </>
);
