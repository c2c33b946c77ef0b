import { AboutScreen } from '@/screens/settings/AboutScreen';
import { CategoriesScreen } from '@/screens/settings/CategoriesScreen';
import { RecentlyDeletedScreen } from '@/screens/settings/RecentlyDeletedScreen';
import { StoriesScreen } from '@/screens/settings/StoriesScreen';
import { Stack } from '../stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Stories" component={StoriesScreen} />
    <Stack.Screen name="Categories" component={CategoriesScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
  </>
);
