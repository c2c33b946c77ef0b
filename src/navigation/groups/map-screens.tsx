import { LifeMapScreen } from '@/screens/map/LifeMapScreen';
import { MomentMapScreen } from '@/screens/map/MomentMapScreen';
import { PlaceMomentsScreen } from '@/screens/map/PlaceMomentsScreen';
import { EDGE_BACK_GESTURE, Stack } from '../stack';

export const mapScreens = (
  <>
    <Stack.Screen
      name="MomentMap"
      getComponent={() => MomentMapScreen}
      options={EDGE_BACK_GESTURE}
    />
    <Stack.Screen
      name="LifeMap"
      getComponent={() => LifeMapScreen}
      options={EDGE_BACK_GESTURE}
    />
    <Stack.Screen name="PlaceMoments" getComponent={() => PlaceMomentsScreen} />
  </>
);
