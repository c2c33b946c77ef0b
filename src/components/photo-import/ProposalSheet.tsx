import { useState, type ReactNode } from 'react';
import { findNextUndated } from '@/domain/photo-import/proposal';
import type { PhotoReview } from '@/hooks/photo-import/use-photo-review';
import type { PickedPhoto } from '@/services/photos';
import { Sheet } from '../ui/Sheet';
import { ProposalForm } from './ProposalForm';
import { SplitChooser } from './SplitChooser';

interface ProposalSheetProps {
  review: PhotoReview;
  proposalId: string | undefined;
  isOpen: boolean;
  onSelect: (proposalId: string) => void;
  onScanPrints?: (photos: PickedPhoto[]) => void;
  onClose: () => void;
}

/** Edits one proposal, and stays open from one undated photo to the next. */
export function ProposalSheet({
  review,
  proposalId,
  isOpen,
  onSelect,
  onScanPrints,
  onClose,
}: ProposalSheetProps): ReactNode {
  const { proposals, photoLimit, updateProposal } = review;
  const [isSplitting, setIsSplitting] = useState(false);
  const proposal = proposals.find(({ id }) => id === proposalId);
  const nextUndated = proposal && findNextUndated(proposals, proposal);

  function closeSheet(): void {
    setIsSplitting(false);
    onClose();
  }

  function closeAfter(action: () => void): void {
    action();
    closeSheet();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={isSplitting ? 'Split into two' : 'Edit moment'}
    >
      {proposal && isSplitting && (
        <SplitChooser
          photos={proposal.photos}
          onSelect={index => closeAfter(() => review.splitAt(proposal, index))}
        />
      )}
      {proposal && !isSplitting && (
        <ProposalForm
          key={proposal.id}
          proposal={proposal}
          photoLimit={photoLimit}
          doneLabel={nextUndated ? 'Next photo' : 'Done'}
          onChange={updateProposal}
          onMerge={
            proposal === proposals[0]
              ? undefined
              : () => closeAfter(() => review.mergeProposal(proposal.id))
          }
          onUndoMerge={() => closeAfter(() => review.undoMerge(proposal.id))}
          onScanPrints={
            onScanPrints &&
            (() =>
              closeAfter(() => {
                updateProposal({ ...proposal, isSkipped: true });
                onScanPrints(proposal.photos);
              }))
          }
          onSplit={() => setIsSplitting(true)}
          onDone={nextUndated ? () => onSelect(nextUndated.id) : onClose}
        />
      )}
    </Sheet>
  );
}
