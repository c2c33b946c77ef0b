import { useState, type ReactNode } from 'react';
import { findNextUndated } from '@/domain/photo-import/proposal';
import type { PhotoReview } from '@/hooks/photo-import/use-photo-review';
import { Sheet } from '../ui/Sheet';
import { ProposalForm } from './ProposalForm';
import { SplitChooser } from './SplitChooser';

interface ProposalSheetProps {
  review: PhotoReview;
  proposalId: string | undefined;
  isOpen: boolean;
  onSelect: (proposalId: string) => void;
  onClose: () => void;
}

/** Edits one proposal, and stays open from one undated photo to the next. */
export function ProposalSheet({
  review,
  proposalId,
  isOpen,
  onSelect,
  onClose,
}: ProposalSheetProps): ReactNode {
  const { proposals, photoLimit, updateProposal } = review;
  const [isSplitting, setIsSplitting] = useState(false);
  const proposal = proposals.find(({ id }) => id === proposalId);
  const nextUndated = proposal && findNextUndated(proposals, proposal);

  function closeAfter(action: () => void): void {
    action();
    setIsSplitting(false);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => {
        setIsSplitting(false);
        onClose();
      }}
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
          onSplit={() => setIsSplitting(true)}
          onDone={nextUndated ? () => onSelect(nextUndated.id) : onClose}
        />
      )}
    </Sheet>
  );
}
