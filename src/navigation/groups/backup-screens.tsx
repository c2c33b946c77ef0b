import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { SharedPhotosScreen } from '@/screens/shared-photos/SharedPhotosScreen';
import { SLIDE_UP, Stack } from '../stack';

/** Welcome offers it too, while the device holds no story. */
export const restoreScreen = (
  <Stack.Screen name="Restore" component={RestoreScreen} />
);

export const backupScreens = (
  <>
    <Stack.Screen name="Backup" component={BackupScreen} />
    {restoreScreen}
    <Stack.Screen
      name="SharedPhotos"
      component={SharedPhotosScreen}
      getId={({ params }) => params.photoIds.join()}
      options={SLIDE_UP}
    />
  </>
);
