import type { ReactNode } from 'react';
import { MomentChecklist } from '@/components/moment-selection/MomentChecklist';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { useChecklistData } from '@/hooks/moment-selection/use-checklist';
import type { StackScreenProps } from '@/navigation/routes';
import {
  useMomentChecklistStore,
  type ChecklistRequest,
} from '@/stores/moment-checklist-store';

export function MomentChecklistScreen({
  navigation,
}: StackScreenProps<'MomentChecklist'>): ReactNode {
  const { request } = useMomentChecklistStore();
  return (
    <Screen>
      <StackHeader title="Choose moments" dismissKind="cancel" />
      {request && (
        <ChecklistLoader
          selection={request.selection}
          onDone={selection => {
            if (!navigation.isFocused()) return;
            request.onDone(selection);
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}

function ChecklistLoader({ selection, onDone }: ChecklistRequest): ReactNode {
  const data = useChecklistData(selection);
  return data ? (
    <MomentChecklist initialSelection={selection} data={data} onDone={onDone} />
  ) : (
    <ScreenBody>
      <Skeleton className="h-11" />
      <Skeleton className="h-96" />
    </ScreenBody>
  );
}
