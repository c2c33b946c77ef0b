// A scan session leads from pictures of prints to moments. It holds only ids and
// geometry: what the user types for a print is the draft of that print's moment.
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Quad } from '../pixels';
import { createInsetQuad } from './print-quad';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const quadSchema = z.tuple([
  pointSchema,
  pointSchema,
  pointSchema,
  pointSchema,
]);

const outlineSchema = z.object({ quad: quadSchema, isIncluded: z.boolean() });
export type PrintOutline = z.infer<typeof outlineSchema>;

const pictureSchema = z.object({
  id: z.string(),
  origin: z.enum(['camera', 'library']),
  sha256: z.string(),
  /** Of the upright source file. */
  size: z.object({ width: z.number(), height: z.number() }),
  foundCount: z.number(),
  outlines: z.array(outlineSchema),
  /** Whether its outlines have become prints. */
  isConfirmed: z.boolean(),
});
export type Picture = z.infer<typeof pictureSchema>;
export type PictureOrigin = Picture['origin'];

const printSchema = z.object({
  pictureId: z.string(),
  quad: quadSchema,
  /** Null until the print is first shown. */
  cutout: z.object({ momentId: z.string(), photoId: z.string() }).nullable(),
  /** Clockwise turns that the screen shows, and that no file has yet. */
  quarterTurns: z.number(),
  joinsPrevious: z.boolean(),
});
export type Print = z.infer<typeof printSchema>;

export const scanSessionSchema = z.object({
  pictures: z.array(pictureSchema),
  /** Only ever appended to, so an index identifies a print. */
  prints: z.array(printSchema),
  printIndex: z.number(),
});
export type ScanSession = z.infer<typeof scanSessionSchema>;

export const EMPTY_SCAN_SESSION: ScanSession = {
  pictures: [],
  prints: [],
  printIndex: 0,
};

/** With no print found, the whole picture is offered. */
export function createOutlines(foundQuads: Quad[]): PrintOutline[] {
  const quads = foundQuads.length > 0 ? foundQuads : [createInsetQuad(0)];
  return quads.map(quad => ({ quad, isIncluded: true }));
}

export function listUnconfirmedPictures(session: ScanSession): Picture[] {
  return session.pictures.filter(({ isConfirmed }) => !isConfirmed);
}

/** Lists the pictures from which a print may still be cut. */
export function listNeededPictureIds(session: ScanSession): string[] {
  return uniq([
    ...session.prints.slice(session.printIndex).map(print => print.pictureId),
    ...listUnconfirmedPictures(session).map(({ id }) => id),
  ]);
}

/** Counts the prints from the current one on, with those of unconfirmed pictures. */
export function countWaitingPrints(session: ScanSession): number {
  const outlines = listUnconfirmedPictures(session).flatMap(picture =>
    picture.outlines.filter(({ isIncluded }) => isIncluded),
  );
  return session.prints.length - session.printIndex + outlines.length;
}

export function setOutlines(
  session: ScanSession,
  pictureId: string,
  outlines: PrintOutline[],
): ScanSession {
  const pictures = session.pictures.map(picture =>
    picture.id === pictureId ? { ...picture, outlines } : picture,
  );
  return { ...session, pictures };
}

/** Appends a print for each included outline. A picture without one leaves the session. */
export function confirmPicture(
  session: ScanSession,
  pictureId: string,
  outlines: PrintOutline[],
): ScanSession {
  const picture = listUnconfirmedPictures(session).find(
    ({ id }) => id === pictureId,
  );
  if (!picture) return session;
  const prints = outlines
    .filter(({ isIncluded }) => isIncluded)
    .map(({ quad }) => ({
      pictureId,
      quad,
      cutout: null,
      quarterTurns: 0,
      joinsPrevious: false,
    }));
  const confirmed =
    prints.length > 0 ? { ...picture, outlines, isConfirmed: true } : [];
  return {
    ...session,
    pictures: session.pictures.flatMap(other =>
      other === picture ? confirmed : other,
    ),
    prints: [...session.prints, ...prints],
  };
}

export function updatePrint(
  session: ScanSession,
  printIndex: number,
  changes: Partial<Print>,
): ScanSession {
  const prints = session.prints.map((print, index) =>
    index === printIndex ? { ...print, ...changes } : print,
  );
  return { ...session, prints };
}

export function formatPrintPosition({
  prints,
  printIndex,
}: ScanSession): string {
  return `Print ${printIndex + 1} of ${prints.length}`;
}

/** Throws for a `printIndex` outside the session. */
export function getPrint(
  { prints, pictures }: ScanSession,
  printIndex: number,
): Print & { picture: Picture } {
  const print = prints[printIndex];
  const picture = pictures.find(({ id }) => id === print?.pictureId);
  if (!print || !picture) {
    throw new RangeError(`printIndex ${printIndex} is not in the scan session`);
  }
  return { ...print, picture };
}
