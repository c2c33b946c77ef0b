import { range } from 'es-toolkit';
import {
  readScanSession,
  updateScanSession,
} from '@/db/repositories/scan-sessions';
import {
  NO_ADJUSTMENT,
  turnAdjustment,
} from '@/domain/adjustment/edit-adjustment';
import type { MomentEdit } from '@/domain/moment-changes';
import type { ImportedPhoto } from '@/domain/photo';
import { turnQuad } from '@/domain/prints/print-quad';
import { getPrint, updatePrint } from '@/domain/prints/scan-session';
import { writeDraft } from '../moments/drafts';
import { renderAdjustedImage } from '../photos/render-adjusted-image';
import type { TransformServices } from '../photos/store-transformed-image';
import { cutPrint } from './cut-print';
import type { PrintKey } from './open-print';
import { hasPictureSource } from './picture-source';

/**
 * Writes the print's pending turns into its files and its draft, and returns the form's photos.
 * A print that is neither saved nor adjusted is cut again if possible, so that its original is upright.
 */
export async function applyPendingTurns(
  services: TransformServices,
  { storyId, printIndex }: PrintKey,
  { savedForm, form }: MomentEdit,
): Promise<ImportedPhoto[]> {
  const { picture, cutout, quarterTurns, ...print } = getPrint(
    await services.database.read(connection =>
      readScanSession(connection, storyId),
    ),
    printIndex,
  );
  const photo = form.photos.find(({ id }) => id === cutout?.photoId);
  if (!cutout || !photo || quarterTurns === 0) return form.photos;

  const isRecut =
    savedForm.photos.length === 0 &&
    !photo.adjusted &&
    (await hasPictureSource(services.fileSystem, picture.id));
  const quad = isRecut ? turnQuad(print.quad, quarterTurns) : print.quad;
  const turned = isRecut
    ? { ...(await cutPrint(services, picture, quad)), back: photo.back }
    : await turnByAdjustment(services, photo, quarterTurns);
  const photos = form.photos.map(other => (other === photo ? turned : other));
  await services.database.write(async transaction => {
    await writeDraft(transaction, { savedForm, form: { ...form, photos } });
    await updateScanSession(transaction, storyId, session =>
      updatePrint(session, printIndex, {
        quad,
        quarterTurns: 0,
        cutout: { ...cutout, photoId: turned.id },
      }),
    );
  });
  return photos;
}

async function turnByAdjustment(
  services: TransformServices,
  photo: ImportedPhoto,
  quarterTurns: number,
): Promise<ImportedPhoto> {
  const adjustment = range(quarterTurns).reduce(
    turned => turnAdjustment(turned),
    photo.adjusted?.adjustment ?? NO_ADJUSTMENT,
  );
  return {
    ...photo,
    adjusted: await renderAdjustedImage(services, photo, adjustment),
  };
}
