import { isEqual } from 'es-toolkit';
import {
  getDateSpan,
  mergeDates,
  type CandidatePhoto,
  type Proposal,
} from './proposal';

/** Merges the proposal with `id` into the one before it. */
export function mergeWithPrevious(
  proposals: Proposal[],
  id: string,
): Proposal[] {
  const index = proposals.findIndex(proposal => proposal.id === id);
  const [previous, current] = [proposals[index - 1], proposals[index]];
  if (!previous || !current) return proposals;
  const chosenPhotoIds = [previous, current].flatMap(
    proposal => proposal.chosenPhotoIds ?? [],
  );
  const merged: Proposal = {
    ...previous,
    customTitle: previous.customTitle || current.customTitle,
    dates: mergeDates(previous.dates, current.dates),
    place: previous.place ?? current.place,
    photos: [...previous.photos, ...current.photos],
    chosenPhotoIds: chosenPhotoIds.length > 0 ? chosenPhotoIds : null,
    isSkipped: false,
    mergedFrom: [previous, current],
  };
  return [
    ...proposals.slice(0, index - 1),
    merged,
    ...proposals.slice(index + 1),
  ];
}

/** Undoes the last merge of the proposal with `id`. */
export function undoMerge(proposals: Proposal[], id: string): Proposal[] {
  return proposals.flatMap(proposal =>
    proposal.id === id ? (proposal.mergedFrom ?? proposal) : proposal,
  );
}

/**
 * Splits `proposal` before its photo at `index`. Each part takes the dates of its
 * own photos, unless they have none or the user has changed the proposal's.
 */
export function splitProposal(
  proposal: Proposal,
  index: number,
  secondId: string,
): [Proposal, Proposal] {
  const areDatesEdited = !isEqual(proposal.dates, getDateSpan(proposal.photos));
  const createPart = (photos: CandidatePhoto[]): Proposal => {
    const chosenPhotoIds = (proposal.chosenPhotoIds ?? []).filter(id =>
      photos.some(photo => photo.id === id),
    );
    const ownDates = areDatesEdited ? null : getDateSpan(photos);
    return {
      ...proposal,
      photos,
      dates: ownDates ?? proposal.dates,
      chosenPhotoIds: chosenPhotoIds.length > 0 ? chosenPhotoIds : null,
      mergedFrom: undefined,
    };
  };
  return [
    createPart(proposal.photos.slice(0, index)),
    {
      ...createPart(proposal.photos.slice(index)),
      id: secondId,
      customTitle: '',
    },
  ];
}
