import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OtherChoices } from '@/components/recovery/OtherChoices';
import { SnapshotCard } from '@/components/recovery/SnapshotCard';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StepIntro } from '@/components/ui/StepIntro';
import { useRecoverySources } from '@/hooks/recovery/use-recovery-choices';

/** Opens instead of onboarding once a damaged or missing database has been set aside. */
export function RecoveryScreen(): ReactNode {
  const sources = useRecoverySources();
  return (
    <Screen>
      <ScreenBody>
        <View className="pt-2">
          <StepIntro
            icon={LifeBuoy}
            title={'Let’s bring your story\u00A0back'}
            message="Its file couldn’t be read. It’s nothing you did, and no photo has been deleted."
          />
        </View>
        {sources?.snapshot && (
          <SnapshotCard
            snapshot={sources.snapshot}
            hasCloud={
              sources.cloudKind !== 'none' && sources.lastSyncAt !== null
            }
          />
        )}
        {sources ? (
          <OtherChoices sources={sources} />
        ) : (
          <Skeleton className="h-52" />
        )}
      </ScreenBody>
    </Screen>
  );
}
