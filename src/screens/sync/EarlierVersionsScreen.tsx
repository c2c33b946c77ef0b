import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { ReplacedWording } from '@/domain/replaced-wording';
import { joinDetails } from '@/domain/text';
import { formatTimestamp } from '@/domain/time-text';
import {
  useMarkWordingsSeen,
  useReplacedWordings,
  useRestoreWording,
} from '@/hooks/sync/use-replaced-wordings';
import { useServices } from '@/hooks/use-services';
import type { StackScreenProps } from '@/navigation/routes';
import { showNotice } from '@/stores/notices';

const FIELD_LABELS: Record<string, string> = {
  title: 'Title',
  text: 'Story',
  name: 'Name',
  note: 'Note',
};

export function EarlierVersionsScreen({
  navigation,
  route,
}: StackScreenProps<'EarlierVersions'>): ReactNode {
  const wordings = useReplacedWordings(route.params.ownerId);
  useMarkWordingsSeen(wordings);
  const restoration = useRestoreWording();

  function restoreWording(wording: ReplacedWording): void {
    restoration.mutate(wording, {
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
          When two phones change the same words, the later change is shown and
          the other is kept here.
        </Text>
        {!wordings && <Skeleton className="h-48" />}
        {wordings?.map(wording => (
          <WordingCard
            key={wording.id}
            wording={wording}
            isDisabled={restoration.isPending}
            onRestore={() => restoreWording(wording)}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}

interface WordingCardProps {
  wording: ReplacedWording;
  isDisabled: boolean;
  onRestore: () => void;
}

function WordingCard({
  wording,
  isDisabled,
  onRestore,
}: WordingCardProps): ReactNode {
  const { clock } = useServices();
  const isHeading = ['title', 'name'].includes(wording.field);
  return (
    <Card className="gap-2 p-4">
      <Text variant="label" className="text-primary">
        {joinDetails([
          FIELD_LABELS[wording.field],
          formatTimestamp(wording.writtenAt, clock.getTime()),
        ])}
      </Text>
      <Text variant={isHeading ? 'cardTitle' : 'story'} selectable>
        {wording.text}
      </Text>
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
