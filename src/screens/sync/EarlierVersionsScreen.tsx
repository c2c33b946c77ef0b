import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { EarlierVersion } from '@/db/repositories/earlier-versions';
import { formatTimestamp } from '@/domain/time-text';
import {
  useEarlierVersions,
  useRestoreEarlierVersion,
} from '@/hooks/sync/use-earlier-versions';
import { useServices } from '@/hooks/use-services';
import type { StackScreenProps } from '@/navigation/routes';
import { showNotice } from '@/stores/notices';

export function EarlierVersionsScreen({
  navigation,
  route,
}: StackScreenProps<'EarlierVersions'>): ReactNode {
  const versions = useEarlierVersions(route.params.momentId);
  const restoration = useRestoreEarlierVersion();

  function restoreVersion(version: EarlierVersion): void {
    restoration.mutate(version, {
      onSuccess: () => {
        showNotice('Wording restored. The other version is kept too.');
        navigation.goBack();
      },
    });
  }

  return (
    <Screen>
      <StackHeader title="Earlier versions" />
      <ScreenBody>
        <Text className="px-1 text-muted-foreground">
          When another phone changes this moment’s words, the ones they replace
          are kept here.
        </Text>
        {!versions && <Skeleton className="h-48" />}
        {versions?.map(version => (
          <VersionCard
            key={version.id}
            version={version}
            isDisabled={restoration.isPending}
            onRestore={() => restoreVersion(version)}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}

interface VersionCardProps {
  version: EarlierVersion;
  isDisabled: boolean;
  onRestore: () => void;
}

function VersionCard({
  version,
  isDisabled,
  onRestore,
}: VersionCardProps): ReactNode {
  const { clock } = useServices();
  return (
    <Card className="gap-2 p-4">
      <Text variant="label" className="text-primary">
        Written {formatTimestamp(version.writtenAt, clock.getTime())}
      </Text>
      <Text variant="cardTitle" selectable>
        {version.title}
      </Text>
      {version.text !== '' && (
        <Text variant="story" selectable>
          {version.text}
        </Text>
      )}
      <Button
        label="Use this wording"
        variant="secondary"
        size="compact"
        className="mt-2"
        isDisabled={isDisabled}
        onPress={onRestore}
      />
    </Card>
  );
}
