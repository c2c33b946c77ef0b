import { BackupScreen } from '@/screens/backup/BackupScreen';
import { GedcomImportScreen } from '@/screens/family/GedcomImportScreen';
import { MergePeopleScreen } from '@/screens/family/MergePeopleScreen';
import { PersonEditorScreen } from '@/screens/family/PersonEditorScreen';
import { PersonMomentsScreen } from '@/screens/family/PersonMomentsScreen';
import { PersonScreen } from '@/screens/family/PersonScreen';
import { LifeMapScreen } from '@/screens/map/LifeMapScreen';
import { MomentMapScreen } from '@/screens/map/MomentMapScreen';
import { PlaceMomentsScreen } from '@/screens/map/PlaceMomentsScreen';
import { MomentChecklistScreen } from '@/screens/moment-selection/MomentChecklistScreen';
import { MomentDetailScreen } from '@/screens/moments/MomentDetailScreen';
import { MomentEditorScreen } from '@/screens/moments/MomentEditorScreen';
import { PhotoViewerScreen } from '@/screens/moments/PhotoViewerScreen';
import { NarrationEditorScreen } from '@/screens/narrations/NarrationEditorScreen';
import { PhotoImportScreen } from '@/screens/photo-import/PhotoImportScreen';
import { AdjustPhotoScreen } from '@/screens/photos/AdjustPhotoScreen';
import { CropPortraitScreen } from '@/screens/photos/CropPortraitScreen';
import { PresentSetupScreen } from '@/screens/present/PresentSetupScreen';
import { SlideshowScreen } from '@/screens/present/SlideshowScreen';
import { OldPrintsScreen } from '@/screens/prints/OldPrintsScreen';
import { InterviewScreen } from '@/screens/prompts/InterviewScreen';
import { PromptsScreen } from '@/screens/prompts/PromptsScreen';
import { RecordingScreen } from '@/screens/recording/RecordingScreen';
import { FoundPhotosScreen } from '@/screens/recovery/FoundPhotosScreen';
import { AskRelativeScreen } from '@/screens/relatives/AskRelativeScreen';
import { ReceiveMomentsScreen } from '@/screens/relatives/ReceiveMomentsScreen';
import { SendMomentsScreen } from '@/screens/relatives/SendMomentsScreen';
import { SystemSearchScreen } from '@/screens/search/SystemSearchScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { CategoriesScreen } from '@/screens/settings/CategoriesScreen';
import { StoriesScreen } from '@/screens/settings/StoriesScreen';
import { ShareCardScreen } from '@/screens/share-card/ShareCardScreen';
import { SharedPhotosScreen } from '@/screens/shared-photos/SharedPhotosScreen';
import { PrintCoverScreen } from '@/screens/storybook/PrintCoverScreen';
import { StorybookScreen } from '@/screens/storybook/StorybookScreen';
import { CloudScreen } from '@/screens/sync/CloudScreen';
import { ConnectServerScreen } from '@/screens/sync/ConnectServerScreen';
import { EarlierVersionsScreen } from '@/screens/sync/EarlierVersionsScreen';
import { OverviewScreen } from '@/screens/timeline/OverviewScreen';
import { VideoScreen } from '@/screens/video/VideoScreen';
import { EDGE_BACK_GESTURE, FADE, SLIDE_UP, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** The routes while a story is open. */
export const storyScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="AskRelative" getComponent={() => AskRelativeScreen} />
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
    <Stack.Screen name="Cloud" getComponent={() => CloudScreen} />
    <Stack.Screen
      name="EarlierVersions"
      getComponent={() => EarlierVersionsScreen}
    />
    <Stack.Screen name="FoundPhotos" getComponent={() => FoundPhotosScreen} />
    <Stack.Screen name="MomentDetail" getComponent={() => MomentDetailScreen} />
    <Stack.Screen name="Overview" getComponent={() => OverviewScreen} />
    <Stack.Screen name="Person" getComponent={() => PersonScreen} />
    <Stack.Screen
      name="PersonMoments"
      getComponent={() => PersonMomentsScreen}
    />
    <Stack.Screen name="PlaceMoments" getComponent={() => PlaceMomentsScreen} />
    <Stack.Screen name="PrintCover" getComponent={() => PrintCoverScreen} />
    <Stack.Screen name="Prompts" getComponent={() => PromptsScreen} />
    <Stack.Screen
      name="ReceiveMoments"
      getComponent={() => ReceiveMomentsScreen}
      getId={({ params }) => params?.fileUrl}
    />
    <Stack.Screen name="SendMoments" getComponent={() => SendMomentsScreen} />
    <Stack.Screen name="Stories" getComponent={() => StoriesScreen} />
    <Stack.Screen name="Storybook" getComponent={() => StorybookScreen} />
    <Stack.Screen name="SystemSearch" getComponent={() => SystemSearchScreen} />
    <Stack.Screen name="Video" getComponent={() => VideoScreen} />

    <Stack.Group screenOptions={SLIDE_UP}>
      <Stack.Screen
        name="ConnectServer"
        getComponent={() => ConnectServerScreen}
      />
      <Stack.Screen
        name="GedcomImport"
        getComponent={() => GedcomImportScreen}
      />
      <Stack.Screen name="Interview" getComponent={() => InterviewScreen} />
      <Stack.Screen name="MergePeople" getComponent={() => MergePeopleScreen} />
      <Stack.Screen
        name="MomentChecklist"
        getComponent={() => MomentChecklistScreen}
      />
      <Stack.Screen
        name="MomentEditor"
        getComponent={() => MomentEditorScreen}
      />
      <Stack.Screen
        name="NarrationEditor"
        getComponent={() => NarrationEditorScreen}
      />
      <Stack.Screen name="OldPrints" getComponent={() => OldPrintsScreen} />
      <Stack.Screen
        name="PersonEditor"
        getComponent={() => PersonEditorScreen}
      />
      <Stack.Screen name="PhotoImport" getComponent={() => PhotoImportScreen} />
      <Stack.Screen
        name="PresentSetup"
        getComponent={() => PresentSetupScreen}
      />
      <Stack.Screen
        name="Recording"
        getComponent={() => RecordingScreen}
        getId={({ params }) => params.momentId}
      />
      <Stack.Screen name="ShareCard" getComponent={() => ShareCardScreen} />
      <Stack.Screen
        name="SharedPhotos"
        getComponent={() => SharedPhotosScreen}
        getId={({ params }) => params.photoIds.join()}
      />
    </Stack.Group>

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
      name="LifeMap"
      getComponent={() => LifeMapScreen}
      options={EDGE_BACK_GESTURE}
    />
    <Stack.Screen
      name="MomentMap"
      getComponent={() => MomentMapScreen}
      options={EDGE_BACK_GESTURE}
    />
    <Stack.Screen
      name="PhotoViewer"
      getComponent={() => PhotoViewerScreen}
      options={{ ...FADE, ...EDGE_BACK_GESTURE, statusBarStyle: 'light' }}
    />
    <Stack.Screen
      name="Slideshow"
      getComponent={() => SlideshowScreen}
      options={{
        ...FADE,
        gestureEnabled: false,
        autoHideHomeIndicator: true,
        statusBarHidden: true,
      }}
    />
  </>
);
