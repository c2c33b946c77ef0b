import { MomentDetailScreen } from '@/screens/moments/MomentDetailScreen';
import { MomentEditorScreen } from '@/screens/moments/MomentEditorScreen';
import { PhotoViewerScreen } from '@/screens/moments/PhotoViewerScreen';
import { FADE, SLIDE_UP, Stack } from '../stack';

export const momentScreens = (
  <>
    <Stack.Screen name="MomentDetail" component={MomentDetailScreen} />
    <Stack.Screen
      name="MomentEditor"
      component={MomentEditorScreen}
      options={SLIDE_UP}
    />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={FADE}
    />
  </>
);
