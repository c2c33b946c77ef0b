import { AskRelativeScreen } from '@/screens/relatives/AskRelativeScreen';
import { ReceiveMomentsScreen } from '@/screens/relatives/ReceiveMomentsScreen';
import { SendMomentsScreen } from '@/screens/relatives/SendMomentsScreen';
import { Stack } from '../stack';

export const relativeScreens = (
  <>
    <Stack.Screen name="SendMoments" getComponent={() => SendMomentsScreen} />
    <Stack.Screen
      name="ReceiveMoments"
      getComponent={() => ReceiveMomentsScreen}
      getId={({ params }) => params?.fileUrl}
    />
    <Stack.Screen name="AskRelative" getComponent={() => AskRelativeScreen} />
  </>
);
