import { createMomentInput } from '@/domain/moment-input';
import type { ImportedPhoto } from '@/domain/photo';
import {
  getChosenPhotos,
  getProposalTitle,
  type ReadyProposal,
} from '@/domain/photo-import/proposal';
import type { AppServices } from '../app-services';
import { throwIfCancelled, type TaskOptions } from '../cancellation';
import { saveMoment } from '../moments/save-moment';
import { importPickedPhoto } from '../photos/import-photo';
import { rethrowFatalError } from './omissions';

interface SaveRequest {
  storyId: string;
  proposals: ReadyProposal[];
  photoLimit: number;
  isPrivate: boolean;
  /** Called after each moment is committed, so the caller knows how far a cancelled run got. */
  onSaved: (proposalId: string) => void;
}

/** Saves each proposal as a moment of its own. Returns how many photos could no longer be read. */
export async function saveProposals(
  services: Pick<
    AppServices,
    'clock' | 'database' | 'fileSystem' | 'imageProcessor' | 'photoPicker'
  >,
  { storyId, proposals, photoLimit, isPrivate, onSaved }: SaveRequest,
  { signal, onProgress }: TaskOptions,
): Promise<{ unreadableCount: number }> {
  let unreadableCount = 0;
  for (const [index, proposal] of proposals.entries()) {
    throwIfCancelled(signal);
    const photos: ImportedPhoto[] = [];
    for (const candidate of getChosenPhotos(proposal, photoLimit)) {
      try {
        photos.push(await importPickedPhoto(services, candidate));
      } catch (error) {
        rethrowFatalError(error);
        unreadableCount++;
      }
    }
    const { id, dates, place } = proposal;
    await saveMoment(
      services,
      createMomentInput({
        id,
        storyId,
        title: getProposalTitle(proposal),
        ...dates,
        place,
        photos,
        isPrivate,
      }),
    );
    onSaved(id);
    onProgress((index + 1) / proposals.length);
  }
  return { unreadableCount };
}
