import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactNode } from 'react';
import type { Arrival } from '@/domain/relatives/arrivals';
import {
  setIncludesExtraPhotos,
  setMomentChoice,
} from '@/domain/relatives/choices';
import type { MomentChoice } from '@/domain/relatives/plan-moments';
import { formatSentTitle } from '@/domain/relatives/sent-story';
import type { ReceiveReview } from '@/hooks/relatives/use-receive-review';
import { useShownArrivals } from '@/hooks/relatives/use-shown-arrivals';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';
import { Sheet } from '../ui/Sheet';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { ArrivalCard } from './ArrivalCard';
import { MergeTargetPicker } from './MergeTargetPicker';
import { MomentsFooter } from './MomentsFooter';
import { MomentsHeader } from './MomentsHeader';

const LEAVE_QUESTION = {
  title: 'Leave without adding them?',
  message: 'Your choices will be lost. You can open the file again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay here',
};

interface MomentsStepProps {
  file: ReceivedFile;
  review: ReceiveReview;
  onContinue: () => void;
}

export function MomentsStep({
  file,
  review,
  onContinue,
}: MomentsStepProps): ReactNode {
  const { plan, target, choices, setChoices } = review;
  const mergeSheet = useSheetSelection<Arrival>();
  const [query, setQuery] = useState('');
  const items = useShownArrivals(file, plan.moments, useDeferredValue(query));
  useConfirmLeave(choices.moments.size > 0, undefined, LEAVE_QUESTION);

  function setChoice(arrival: Arrival, choice: MomentChoice): void {
    setChoices(setMomentChoice(choices, arrival, choice));
  }

  const mergedArrival = mergeSheet.item;
  return (
    <>
      <StackHeader title={formatSentTitle(choices.senderName)} />
      <FlashList
        data={items}
        keyExtractor={({ arrival }) => arrival.moment.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: 8 }}
        ListHeaderComponent={
          <MomentsHeader
            file={file}
            review={review}
            query={query}
            onChangeQuery={setQuery}
          />
        }
        ListEmptyComponent={
          query === '' ? null : (
            <Text variant="secondary" className="p-5 text-center">
              No moment found.
            </Text>
          )
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <ArrivalCard
            file={file}
            item={item}
            senderName={choices.senderName}
            photoLimit={target.capacities.photos}
            onChoose={choice => setChoice(item.arrival, choice)}
            onPickTarget={() => mergeSheet.open(item.arrival)}
            onIncludeExtraPhotos={isIncluded =>
              setChoices(
                setIncludesExtraPhotos(choices, item.arrival, isIncluded),
              )
            }
          />
        )}
      />
      <MomentsFooter review={review} onContinue={onContinue} />
      {mergedArrival && (
        <Sheet title="Add it to which moment?" {...mergeSheet.sheetProps}>
          <MergeTargetPicker
            arrival={mergedArrival}
            moments={target.moments}
            onSelect={momentId => {
              mergeSheet.sheetProps.onClose();
              setChoice(mergedArrival, { kind: 'merge', momentId });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
