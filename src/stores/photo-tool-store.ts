import { create } from 'zustand';
import type { ImportedPhoto } from '@/domain/photo';

type ResultHandler<Result> = (result: Result) => void | Promise<void>;

/** Where the open photo tool sends its result. Route parameters cannot hold a function. */
export interface PhotoToolHandlers {
  /** Receives null for "Back to the original". */
  onAdjusted: ResultHandler<ImportedPhoto['adjusted']>;
  onPortraitCropped: ResultHandler<ImportedPhoto>;
}

export const usePhotoToolStore = create<Partial<PhotoToolHandlers>>(() => ({}));
