import { GedcomImportScreen } from '@/screens/family/GedcomImportScreen';
import { PersonEditorScreen } from '@/screens/family/PersonEditorScreen';
import { PersonMomentsScreen } from '@/screens/family/PersonMomentsScreen';
import { SLIDE_UP, Stack } from '../stack';

export const familyScreens = (
  <>
    <Stack.Screen
      name="PersonEditor"
      component={PersonEditorScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen name="PersonMoments" component={PersonMomentsScreen} />
    <Stack.Screen
      name="GedcomImport"
      component={GedcomImportScreen}
      options={SLIDE_UP}
    />
  </>
);
