import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { CloudCheckEmblem } from '@/components/sync/CloudCheckEmblem';
import { Button } from '@/components/ui/Button';
import { useDeletedItemCount } from '@/hooks/recently-deleted/use-deleted-items';
import {
  useCloudConfig,
  useSyncScheduler,
  useSyncStatus,
} from '@/hooks/sync/use-sync';
import { summarizeCloudCheck } from '@/lib/sync/cloud-check-summary';
import type { StackScreenProps } from '@/navigation/routes';

/**
 * The first step of onboarding. It only shows how sync is going: once a story
 * arrives, the navigator replaces onboarding with that story's timeline.
 */
export function CloudCheckScreen({
  navigation,
}: StackScreenProps<'CloudCheck'>): ReactNode {
  const scheduler = useSyncScheduler();
  const isICloud = useCloudConfig()?.kind === 'icloud';
  const { outcome, title, message } = summarizeCloudCheck(
    useSyncStatus(),
    isICloud,
  );
  const hasDeletedStory = useDeletedItemCount() > 0;
  const openWelcome = (): void => navigation.navigate('Welcome');

  // Someone who has just deleted their last story has nothing to look for.
  useEffect(() => {
    if (hasDeletedStory) navigation.replace('Welcome');
  }, [hasDeletedStory, navigation]);

  return (
    <OnboardingLayout
      onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
      illustration={<CloudCheckEmblem outcome={outcome} />}
      title={title}
      message={message}
    >
      <View className="gap-2">
        {outcome === 'empty' && (
          <Button label="Get started" onPress={openWelcome} />
        )}
        {outcome === 'unknown' && (
          <Button label="Try again" onPress={() => scheduler.restartSync()} />
        )}
        {outcome !== 'pending' && (
          <Button
            label="Join a family server"
            variant="text"
            size="compact"
            onPress={() => navigation.navigate('JoinServer')}
          />
        )}
      </View>
      {outcome !== 'empty' && (
        <Button
          label="Go on without it"
          variant="mutedText"
          size="compact"
          onPress={openWelcome}
        />
      )}
    </OnboardingLayout>
  );
}
