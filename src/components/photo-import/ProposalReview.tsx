import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { needsDate } from '@/domain/photo-import/proposal';
import { formatCount } from '@/domain/text';
import {
  usePhotoReview,
  type PhotoReview,
} from '@/hooks/photo-import/use-photo-review';
import { useSheetSelection } from '@/hooks/use-sheet-selection';
import type { ScanResult } from '@/lib/photo-import/scan-photos';
import type { PickedPhoto } from '@/services/photos';
import { requestPremium } from '@/stores/premium-store';
import { Button } from '../ui/Button';
import { ProgressState } from '../ui/ProgressState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { ProposalCard } from './ProposalCard';
import { ProposalSheet } from './ProposalSheet';
import { ReviewNotes } from './ReviewNotes';

export function ProposalReview({
  scan,
  isAccessDenied = false,
  isPrivate = false,
  onScanPrints,
}: {
  scan: ScanResult;
  isAccessDenied?: boolean;
  /** Whether the moments are saved as Private. */
  isPrivate?: boolean;
  /** Takes the photos of a proposal that the user calls old prints. */
  onScanPrints?: (photos: PickedPhoto[]) => void;
}): ReactNode {
  const review = usePhotoReview(scan.proposals, isPrivate);
  const { proposals, photoLimit, overLimitIds, saving } = review;
  const selection = useSheetSelection<string>();

  if (saving.isPending) {
    return (
      <ScreenBody>
        <ProgressState
          title="Adding the moments"
          message="If you cancel, those already added stay in the story."
          progress={saving.progress}
          onCancel={saving.cancel}
        />
      </ScreenBody>
    );
  }
  return (
    <>
      <FlashList
        data={proposals}
        extraData={review}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <ReviewNotes
            scan={scan}
            review={review}
            isAccessDenied={isAccessDenied}
          />
        }
        renderItem={({ item }) => (
          <ProposalCard
            proposal={item}
            photoLimit={photoLimit}
            isOverLimit={overLimitIds.has(item.id)}
            onChange={review.updateProposal}
            onEdit={() => selection.open(item.id)}
          />
        )}
      />
      <ScreenFooter>
        <NextStepButton review={review} onEdit={selection.open} />
      </ScreenFooter>
      <ProposalSheet
        review={review}
        proposalId={selection.item}
        onSelect={selection.open}
        onScanPrints={onScanPrints}
        {...selection.sheetProps}
      />
    </>
  );
}

/** Saves what can be saved. When nothing can, it opens the first blocking step. */
function NextStepButton({
  review: { proposals, savableCount, overLimitIds, saveMoments },
  onEdit,
}: {
  review: PhotoReview;
  onEdit: (proposalId: string) => void;
}): ReactNode {
  if (savableCount > 0) {
    const label = `Save ${formatCount(savableCount, 'moment')}`;
    return <Button label={label} onPress={saveMoments} />;
  }
  if (overLimitIds.size > 0) {
    return (
      <Button
        label="Add these with Premium"
        onPress={() => void requestPremium('moments')}
      />
    );
  }
  const undated = proposals.find(needsDate);
  return undated ? (
    <Button label="Add the missing years" onPress={() => onEdit(undated.id)} />
  ) : (
    <Button label="Tick a moment to save it" isDisabled onPress={saveMoments} />
  );
}
