import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ALL_MOMENTS, NO_MOMENTS } from '@/domain/moment-selection/id-scope';
import type { MomentSelection } from '@/domain/moment-selection/selection';
import { formatCount } from '@/domain/text';
import type { ChecklistData } from '@/hooks/moment-selection/use-checklist';
import { useChecklistSelection } from '@/hooks/moment-selection/use-checklist-selection';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { Button } from '../ui/Button';
import { FooterSummary } from '../ui/FooterSummary';
import { ScreenFooter } from '../ui/Screen';
import { ChecklistRows } from './ChecklistRows';

interface MomentChecklistProps {
  initialSelection: MomentSelection;
  data: ChecklistData;
  onDone: (selection: MomentSelection) => void;
}

export function MomentChecklist({
  initialSelection,
  data,
  onDone,
}: MomentChecklistProps): ReactNode {
  const { selection, hasChanges, isSelected, toggle, resetScope } =
    useChecklistSelection(initialSelection, data);
  const momentCount = useSelectionSummary(selection)?.momentCount;
  const allowLeave = useConfirmLeave(hasChanges);

  return (
    <>
      <ChecklistRows
        header={
          <View className="flex-row flex-wrap gap-2 px-5 pb-3">
            <Button
              label="Select all"
              variant="secondary"
              size="compact"
              className="grow"
              onPress={() => resetScope(ALL_MOMENTS)}
            />
            <Button
              label="Select none"
              variant="secondary"
              size="compact"
              className="grow"
              onPress={() => resetScope(NO_MOMENTS)}
            />
          </View>
        }
        storyId={selection.storyId}
        decades={data.decades}
        isSelected={isSelected}
        onToggle={moment => void toggle(moment)}
      />
      <ScreenFooter>
        <FooterSummary isLive>
          {momentCount
            ? `${formatCount(momentCount, 'moment')} chosen`
            : 'Tick the moments you want'}
        </FooterSummary>
        <Button
          label="Done"
          isDisabled={!momentCount}
          onPress={() => {
            allowLeave();
            onDone(selection);
          }}
        />
      </ScreenFooter>
    </>
  );
}
