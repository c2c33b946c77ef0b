import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSyncScheduler } from '@/hooks/sync/use-sync';
import { useSyncSummary } from '@/hooks/sync/use-sync-summary';
import type { CloudConfig } from '@/lib/cloud/cloud-config';
import type { SyncSummary } from '@/lib/sync/sync-summary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const ICONS: Record<SyncSummary['state'], LucideIcon> = {
  checking: RefreshCw,
  syncing: RefreshCw,
  upToDate: CloudCheck,
  damaged: CloudAlert,
  off: Smartphone,
  waiting: CloudOff,
  signedOut: CloudOff,
  accountChanged: CloudAlert,
  storageFull: CloudAlert,
  updateNeeded: CloudAlert,
  failed: CloudAlert,
};

interface SyncStatusCardProps {
  config: CloudConfig;
  onAcceptICloudAccount: () => void;
}

export function SyncStatusCard(props: SyncStatusCardProps): ReactNode {
  const { state, title, message, progress } = useSyncSummary();
  const isHealthy = ['checking', 'syncing', 'upToDate'].includes(state);
  return (
    <Card className="items-center gap-4 p-5">
      <View
        className={`rounded-full p-4 ${isHealthy ? 'bg-accent' : 'bg-premium'}`}
      >
        <Icon
          icon={ICONS[state]}
          size={32}
          color={isHealthy ? 'primary' : 'premiumForeground'}
        />
      </View>
      <View aria-live="polite" className="gap-1">
        <Text
          role="heading"
          variant="heading"
          className="text-center text-[22px] leading-[28px]"
        >
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      {progress === undefined ? (
        <StatusAction state={state} {...props} />
      ) : (
        <View className="h-11 w-full justify-center">
          <ProgressBar label="Syncing" progress={progress} />
        </View>
      )}
    </Card>
  );
}

function StatusAction({
  state,
  config,
  onAcceptICloudAccount,
}: SyncStatusCardProps & Pick<SyncSummary, 'state'>): ReactNode {
  const navigation = useNavigation();
  const scheduler = useSyncScheduler();
  if (state === 'off') return null;
  if (state === 'accountChanged') {
    return (
      <Button
        label="Use this account"
        size="compact"
        onPress={onAcceptICloudAccount}
      />
    );
  }
  if (state === 'signedOut' && config.kind === 'server') {
    return (
      <Button
        label="Type my 12 words"
        size="compact"
        onPress={() =>
          navigation.navigate('JoinServer', { serverUrl: config.serverUrl })
        }
      />
    );
  }
  return (
    <Button
      label={
        ['upToDate', 'damaged', 'checking'].includes(state)
          ? 'Check now'
          : 'Try again'
      }
      variant="secondary"
      size="compact"
      isBusy={state === 'checking'}
      onPress={() => scheduler.restartSync()}
    />
  );
}
