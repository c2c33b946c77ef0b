import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { formatCount } from '@/domain/text';
import { usePhotoReview } from '@/hooks/photo-import/use-photo-review';
import type { ScanResult } from '@/lib/photo-import/scan-photos';
import { Button } from '../ui/Button';
import { ProgressState } from '../ui/ProgressState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { ProposalCard } from './ProposalCard';
import { ProposalForm } from './ProposalForm';
import { ReviewNotes } from './ReviewNotes';

export function ProposalReview({
  scan,
  isAccessDenied,
}: {
  scan: ScanResult;
  isAccessDenied: boolean;
}): ReactNode {
  const review = usePhotoReview(scan.proposals);
  const { proposals, photoLimit, savableCount, saving, updateProposal } =
    review;
  const [sheet, setSheet] = useState({ isOpen: false, proposalId: '' });
  const edited = proposals.find(({ id }) => id === sheet.proposalId);
  const closeSheet = (): void => setSheet({ ...sheet, isOpen: false });

  function mergeEdited(): void {
    review.mergeProposal(sheet.proposalId);
    closeSheet();
  }

  if (saving.isPending) {
    return (
      <ScreenBody>
        <ProgressState
          title="Adding your moments"
          message="If you cancel, those already added stay in your story."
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
        extraData={photoLimit}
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
            onChange={updateProposal}
            onEdit={() => setSheet({ isOpen: true, proposalId: item.id })}
          />
        )}
      />
      <ScreenFooter>
        <Button
          label={`Save ${formatCount(savableCount, 'moment')}`}
          isDisabled={savableCount === 0}
          onPress={review.save}
        />
      </ScreenFooter>
      <Sheet isOpen={sheet.isOpen} onClose={closeSheet}>
        {edited && (
          <ProposalForm
            key={edited.id}
            proposal={edited}
            photoLimit={photoLimit}
            onChange={updateProposal}
            onMerge={edited === proposals[0] ? undefined : mergeEdited}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
