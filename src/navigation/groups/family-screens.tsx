import { GedcomImportScreen } from '@/screens/family/GedcomImportScreen';
import { MergePeopleScreen } from '@/screens/family/MergePeopleScreen';
import { PersonEditorScreen } from '@/screens/family/PersonEditorScreen';
import { PersonMomentsScreen } from '@/screens/family/PersonMomentsScreen';
import { PersonScreen } from '@/screens/family/PersonScreen';
import { SLIDE_UP, Stack } from '../stack';

export const familyScreens = (
  <>
    <Stack.Screen
      name="PersonEditor"
      getComponent={() => PersonEditorScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen name="Person" getComponent={() => PersonScreen} />
    <Stack.Screen
      name="MergePeople"
      getComponent={() => MergePeopleScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="PersonMoments"
      getComponent={() => PersonMomentsScreen}
    />
    <Stack.Screen
      name="GedcomImport"
      getComponent={() => GedcomImportScreen}
      options={SLIDE_UP}
    />
  </>
);
