import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import type { Arrival } from '@/domain/relatives/arrivals';
import type {
  MomentChoice,
  PlannedMoment,
} from '@/domain/relatives/plan-moments';
import { toSearchEntry } from '@/domain/relatives/search-entry';
import { formatSentTitle } from '@/domain/relatives/sent-story';
import { filterEntries } from '@/domain/search/text-filter';
import type { ReceiveReview } from '@/hooks/relatives/use-receive-review';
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
  const { plan, target, choices, updateChoices } = review;
  const mergeSheet = useSheetSelection<Arrival>();
  const [query, setQuery] = useState('');
  const items = useShownItems(file, plan.moments, useDeferredValue(query));
  useConfirmLeave(choices.moments.size > 0, undefined, LEAVE_QUESTION);

  function setChoice({ moment }: Arrival, choice: MomentChoice): void {
    updateChoices({ moments: new Map(choices.moments).set(moment.id, choice) });
  }

  function setKeepsExtraPhotos({ moment }: Arrival, isKept: boolean): void {
    const withoutExtraPhotoIds = new Set(choices.withoutExtraPhotoIds);
    if (isKept) withoutExtraPhotoIds.delete(moment.id);
    else withoutExtraPhotoIds.add(moment.id);
    updateChoices({ withoutExtraPhotoIds });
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
            onKeepExtraPhotos={isKept =>
              setKeepsExtraPhotos(item.arrival, isKept)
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

/** Lists those that match `query`, and last those that the story has. Titles are tokenized only for a search. */
function useShownItems(
  { manifest }: ReceivedFile,
  items: PlannedMoment[],
  query: string,
): PlannedMoment[] {
  const isSearching = query !== '';
  const entries = useMemo(
    () => (isSearching ? manifest.moments.map(toSearchEntry) : null),
    [manifest, isSearching],
  );
  return useMemo(() => {
    const matches =
      entries &&
      new Set(filterEntries(entries, query).map(({ moment }) => moment));
    return partition(
      items.filter(({ arrival }) => matches?.has(arrival.moment) ?? true),
      ({ arrival }) => arrival.status !== 'present',
    ).flat();
  }, [items, entries, query]);
}
