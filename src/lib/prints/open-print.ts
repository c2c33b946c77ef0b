import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { Connection } from '@/db/database';
import { findMoment } from '@/db/repositories/moments';
import { findPhoto } from '@/db/repositories/photos';
import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import type { MomentDetails } from '@/domain/moment';
import { createEmptyMomentForm } from '@/domain/moment-form';
import { withStartDate } from '@/domain/prints/print-form';
import {
  getPrint,
  updatePrint,
  type Print,
} from '@/domain/prints/scan-session';
import {
  readEditorState,
  writeDraft,
  type EditorState,
} from '../moments/drafts';
import type { TransformServices } from '../photos/store-transformed-image';
import { cutPrint } from './cut-print';
import { hasPictureSource } from './picture-source';

export interface PrintKey {
  storyId: string;
  printIndex: number;
}

export interface OpenedPrint {
  /** Of the print's own moment, or of the one that it has joined. */
  state: EditorState;
  /** The print's index in the form's `photos`. */
  photoIndex: number;
  /** The moment of the nearest earlier print that was saved. */
  previousMoment: MomentDetails | null;
}

/** A screen that is reopened during a cut must not start a second draft. */
const openMutex = new Mutex();

/**
 * The first time, this cuts the print out and makes it the photo of a new draft.
 * Returns null when both its photo and its picture have been deleted.
 */
export function openPrint(
  services: TransformServices,
  key: PrintKey,
): Promise<OpenedPrint | null> {
  return openMutex.runExclusive(() => readOrCutPrint(services, key));
}

async function readOrCutPrint(
  services: TransformServices,
  { storyId, printIndex }: PrintKey,
): Promise<OpenedPrint | null> {
  const { print, previousMoment, state } = await services.database.read(
    async connection => {
      const session = await readScanSession(connection, storyId);
      const current = getPrint(session, printIndex);
      const earlierPrints = session.prints.slice(0, printIndex);
      return {
        print: current,
        previousMoment: await findLastMoment(connection, earlierPrints),
        state: await findEditorState(connection, storyId, current),
      };
    },
  );
  const photoIndex =
    state?.form.photos.findIndex(({ id }) => id === print.cutout?.photoId) ??
    -1;
  if (state && photoIndex >= 0) return { state, photoIndex, previousMoment };

  if (!(await hasPictureSource(services.fileSystem, print.picture.id)))
    return null;
  const photo = await cutPrint(services, print.picture, print.quad);
  const savedForm = createEmptyMomentForm(createUuid(), storyId);
  const form = { ...withStartDate(savedForm, previousMoment), photos: [photo] };
  const cutout = { momentId: form.id, photoId: photo.id };
  await services.database.write(async transaction => {
    await writeDraft(transaction, { savedForm, form });
    await updateScanSession(transaction, storyId, session =>
      updatePrint(session, printIndex, { cutout }),
    );
  });
  return {
    state: { savedForm, form, isNew: true, hasDraft: true },
    photoIndex: 0,
    previousMoment,
  };
}

/** Returns the moment that holds `print`, or null while it is not saved. */
export async function findPrintMoment(
  connection: Connection,
  { cutout }: Print,
): Promise<MomentDetails | null> {
  const photo = cutout && (await findPhoto(connection, cutout.photoId));
  const moment = photo && (await findMoment(connection, photo.ownerId));
  return moment?.photos.some(({ id }) => id === photo?.id) ? moment : null;
}

async function findEditorState(
  connection: Connection,
  storyId: string,
  print: Print,
): Promise<EditorState | null> {
  if (!print.cutout) return null;
  const moment = await findPrintMoment(connection, print);
  const momentId = moment?.id ?? print.cutout.momentId;
  return readEditorState(connection, storyId, { momentId });
}

async function findLastMoment(
  connection: Connection,
  prints: Print[],
): Promise<MomentDetails | null> {
  for (const print of [...prints].reverse()) {
    const moment = await findPrintMoment(connection, print);
    if (moment) return moment;
  }
  return null;
}
