import { PrintCoverScreen } from '@/screens/storybook/PrintCoverScreen';
import { StorybookScreen } from '@/screens/storybook/StorybookScreen';
import { Stack } from '../stack';

export const storybookScreens = (
  <>
    <Stack.Screen name="Storybook" getComponent={() => StorybookScreen} />
    <Stack.Screen name="PrintCover" getComponent={() => PrintCoverScreen} />
  </>
);
