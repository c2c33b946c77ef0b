import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { Stack } from '../stack';

/** Welcome offers it too, while the device holds no story. */
export const restoreScreen = (
  <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
);

export const backupScreens = (
  <>
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    {restoreScreen}
  </>
);
