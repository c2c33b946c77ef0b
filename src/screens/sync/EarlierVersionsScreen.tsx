import type { ReactNode } from 'react';
import { WordingComparison } from '@/components/sync/WordingComparison';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { ReplacedWording } from '@/domain/replaced-wording';
import {
  useFieldWordings,
  useMarkWordingsSeen,
  useReplacedWordings,
  useRestoreWording,
} from '@/hooks/sync/use-replaced-wordings';
import type { StackScreenProps } from '@/navigation/routes';
import { showNotice } from '@/stores/notices';

export function EarlierVersionsScreen({
  navigation,
  route,
}: StackScreenProps<'EarlierVersions'>): ReactNode {
  const { ownerId } = route.params;
  const fields = useFieldWordings(ownerId);
  useMarkWordingsSeen(useReplacedWordings(ownerId));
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
        {!fields && <Skeleton className="h-48" />}
        {fields?.map(fieldWordings => (
          <WordingComparison
            key={fieldWordings.field}
            {...fieldWordings}
            isDisabled={restoration.isPending}
            onRestore={restoreWording}
          />
        ))}
      </ScreenBody>
    </Screen>
  );
}
