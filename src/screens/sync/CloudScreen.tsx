import type { ReactNode } from 'react';
import { CloudChoices } from '@/components/sync/CloudChoices';
import { ServerDetails } from '@/components/sync/ServerDetails';
import { SyncStatusCard } from '@/components/sync/SyncStatusCard';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCloudActions } from '@/hooks/sync/use-cloud-actions';
import { useCloudConfig } from '@/hooks/sync/use-sync';
import type { CloudConfig } from '@/lib/cloud/cloud-config';

export function CloudScreen(): ReactNode {
  const config = useCloudConfig();
  return (
    <Screen>
      <StackHeader title="Your cloud" />
      <ScreenBody>
        {config ? (
          <CloudSettings config={config} />
        ) : (
          <Skeleton className="h-56" />
        )}
      </ScreenBody>
    </Screen>
  );
}

function CloudSettings({ config }: { config: CloudConfig }): ReactNode {
  const { chooseICloud, setUpServer, disconnect, deleteData, isDeletingData } =
    useCloudActions(config);
  return (
    <>
      <SyncStatusCard config={config} onAcceptICloudAccount={chooseICloud} />
      <CloudChoices
        config={config}
        onChooseICloud={chooseICloud}
        onSetUpServer={setUpServer}
        onChooseNone={disconnect}
      />
      {config.kind === 'server' && (
        <ServerDetails
          serverUrl={config.serverUrl}
          isDeletingData={isDeletingData}
          onDisconnect={disconnect}
          onDeleteData={() => deleteData(config.serverUrl)}
        />
      )}
    </>
  );
}
