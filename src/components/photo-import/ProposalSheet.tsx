import type { ReactNode } from 'react';
import { findNextUndated } from '@/domain/photo-import/proposal';
import type { PhotoReview } from '@/hooks/photo-import/use-photo-review';
import { Sheet } from '../ui/Sheet';
import { ProposalForm } from './ProposalForm';

interface ProposalSheetProps {
  review: PhotoReview;
  proposalId: string | undefined;
  isOpen: boolean;
  onSelect: (proposalId: string) => void;
  onClose: () => void;
}

/** Edits one proposal, and stays open from one undated photo to the next. */
export function ProposalSheet({
  review: { proposals, photoLimit, updateProposal, mergeProposal, undoMerge },
  proposalId,
  isOpen,
  onSelect,
  onClose,
}: ProposalSheetProps): ReactNode {
  const proposal = proposals.find(({ id }) => id === proposalId);
  const nextUndated = proposal && findNextUndated(proposals, proposal);

  function mergeAndClose(id: string): void {
    mergeProposal(id);
    onClose();
  }

  function splitAndClose(id: string): void {
    undoMerge(id);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Edit moment">
      {proposal && (
        <ProposalForm
          key={proposal.id}
          proposal={proposal}
          photoLimit={photoLimit}
          doneLabel={nextUndated ? 'Next photo' : 'Done'}
          onChange={updateProposal}
          onMerge={
            proposal === proposals[0]
              ? undefined
              : () => mergeAndClose(proposal.id)
          }
          onUndoMerge={() => splitAndClose(proposal.id)}
          onDone={nextUndated ? () => onSelect(nextUndated.id) : onClose}
        />
      )}
    </Sheet>
  );
}
