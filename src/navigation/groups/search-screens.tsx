import { SystemSearchScreen } from '@/screens/search/SystemSearchScreen';
import { Stack } from '../stack';

export const searchScreens = (
  <Stack.Screen name="SystemSearch" getComponent={() => SystemSearchScreen} />
);
