import { FlashList } from '@shopify/flash-list';
import { isEqual, range } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Moment } from '@/domain/moment';
import {
  ALL_MOMENTS,
  isInIdScope,
  NO_MOMENTS,
  normalizeIdScope,
  toggleMoment,
} from '@/domain/moment-selection/id-scope';
import type { IdScope } from '@/domain/moment-selection/scope';
import {
  createSelection,
  type MomentSelection,
} from '@/domain/moment-selection/selection';
import { isShareable } from '@/domain/shareable-story';
import { formatCount } from '@/domain/text';
import { useSelectionSummary } from '@/hooks/moment-selection/use-selection';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ChecklistRow } from './ChecklistRow';
import { confirmIncludePrivate } from './confirm-private';

interface MomentChecklistProps {
  initialSelection: MomentSelection;
  initialScope: IdScope;
  rowCount: number;
  onDone: (selection: MomentSelection) => void;
}

export function MomentChecklist({
  initialSelection,
  initialScope,
  rowCount,
  onDone,
}: MomentChecklistProps): ReactNode {
  const { storyId } = initialSelection;
  const [scope, setScope] = useState(initialScope);
  const [includesPrivate, setIncludesPrivate] = useState(
    initialSelection.includesPrivate,
  );
  const hasChanges = !isEqual(scope, initialScope);
  const selection = createSelection(storyId, {
    scope: normalizeIdScope(scope),
    includesPrivate,
  });
  const momentCount = useSelectionSummary(selection)?.momentCount;
  const momentIndexes = useMemo(() => range(rowCount), [rowCount]);

  const allowLeave = useConfirmLeave(hasChanges);

  async function handleToggle(moment: Moment): Promise<void> {
    if (!isShareable(moment, selection)) {
      if (!(await confirmIncludePrivate())) return;
      setIncludesPrivate(true);
      if (isInIdScope(scope, moment.id)) return;
    }
    setScope(current => toggleMoment(current, moment.id));
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2 px-5 pb-3">
        <Button
          label="Select all"
          variant="secondary"
          size="compact"
          className="grow"
          onPress={() => setScope(ALL_MOMENTS)}
        />
        <Button
          label="Select none"
          variant="secondary"
          size="compact"
          className="grow"
          onPress={() => setScope(NO_MOMENTS)}
        />
      </View>
      <FlashList
        data={momentIndexes}
        keyExtractor={String}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 20 }}
        ListEmptyComponent={
          <Text variant="secondary" className="p-5 text-center">
            There are no moments yet. Add one from the timeline.
          </Text>
        }
        renderItem={({ item }) => (
          <CardSegment isFirst={item === 0} isLast={item === rowCount - 1}>
            <ChecklistRow
              storyId={storyId}
              momentIndex={item}
              isSelected={moment =>
                isShareable(moment, selection) && isInIdScope(scope, moment.id)
              }
              onToggle={moment => void handleToggle(moment)}
            />
          </CardSegment>
        )}
      />
      <ScreenFooter>
        <Text
          variant="secondary"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {momentCount
            ? `${formatCount(momentCount, 'moment')} chosen`
            : 'Tick the moments you want'}
        </Text>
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
