import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBackupReminder } from '@/hooks/sync/use-backup-reminder';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';

/** Appears when the story has neither a working cloud nor a recent backup. */
export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const { isDue, dismiss } = useBackupReminder();
  if (!isDue) return null;
  return (
    <View className="px-5 py-2">
      <Callout
        icon={ShieldCheck}
        title="Keep a second copy"
        message="A cloud or a backup keeps your story safe if this phone is lost."
      >
        <Button
          label="Keep it safe"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        />
        <Button
          label="Not now"
          variant="mutedText"
          size="compact"
          onPress={dismiss}
        />
      </Callout>
    </View>
  );
}
