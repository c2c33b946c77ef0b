import { MomentDetailScreen } from '@/screens/moments/MomentDetailScreen';
import { MomentEditorScreen } from '@/screens/moments/MomentEditorScreen';
import { PhotoViewerScreen } from '@/screens/moments/PhotoViewerScreen';
import { NarrationEditorScreen } from '@/screens/narrations/NarrationEditorScreen';
import { PhotoImportScreen } from '@/screens/photo-import/PhotoImportScreen';
import { AdjustPhotoScreen } from '@/screens/photos/AdjustPhotoScreen';
import { CropPortraitScreen } from '@/screens/photos/CropPortraitScreen';
import { OldPrintsScreen } from '@/screens/prints/OldPrintsScreen';
import { InterviewScreen } from '@/screens/prompts/InterviewScreen';
import { PromptsScreen } from '@/screens/prompts/PromptsScreen';
import { RecordingScreen } from '@/screens/recording/RecordingScreen';
import { SharedPhotosScreen } from '@/screens/shared-photos/SharedPhotosScreen';
import { OverviewScreen } from '@/screens/timeline/OverviewScreen';
import { EDGE_BACK_GESTURE, FADE, SLIDE_UP, Stack } from '../stack';

export const momentScreens = (
  <>
    <Stack.Screen name="Overview" getComponent={() => OverviewScreen} />
    <Stack.Screen name="MomentDetail" getComponent={() => MomentDetailScreen} />
    <Stack.Screen
      name="MomentEditor"
      getComponent={() => MomentEditorScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="Recording"
      getComponent={() => RecordingScreen}
      getId={({ params }) => params.momentId}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="NarrationEditor"
      getComponent={() => NarrationEditorScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="PhotoViewer"
      getComponent={() => PhotoViewerScreen}
      options={{ ...FADE, ...EDGE_BACK_GESTURE, statusBarStyle: 'light' }}
    />
    <Stack.Screen
      name="AdjustPhoto"
      getComponent={() => AdjustPhotoScreen}
      options={{ ...SLIDE_UP, statusBarStyle: 'light' }}
    />
    <Stack.Screen
      name="CropPortrait"
      getComponent={() => CropPortraitScreen}
      options={{ ...SLIDE_UP, statusBarStyle: 'light' }}
    />
    <Stack.Screen
      name="PhotoImport"
      getComponent={() => PhotoImportScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="OldPrints"
      getComponent={() => OldPrintsScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="SharedPhotos"
      getComponent={() => SharedPhotosScreen}
      getId={({ params }) => params.photoIds.join()}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="Interview"
      getComponent={() => InterviewScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen name="Prompts" getComponent={() => PromptsScreen} />
  </>
);
