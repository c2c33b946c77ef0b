import { FoundPhotosScreen } from '@/screens/recovery/FoundPhotosScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { CategoriesScreen } from '@/screens/settings/CategoriesScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { StoriesScreen } from '@/screens/settings/StoriesScreen';
import { Stack } from '../stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Stories" getComponent={() => StoriesScreen} />
    <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
    <Stack.Screen
      name="RecentlyDeleted"
      getComponent={() => RecentlyDeletedScreen}
    />
    <Stack.Screen name="FoundPhotos" getComponent={() => FoundPhotosScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
  </>
);
