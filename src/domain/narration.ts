import type { Moment } from './moment';
import type { Checksum } from './photo-image';
import type { AttachmentStatus } from './attachment';
import { truncateToLength } from './text';

export const MAX_NARRATION_LENGTH = 30_000;
/** More than a timeline card or a share card shows. */
export const EXCERPT_LENGTH = 500;

export type Recording = {
  durationMs: number;
  /** The loudness of equal spans of the recording, each from 0 to 1. */
  waveform: number[];
  /** Of the M4A file, which never changes. */
  checksum: Checksum;
};

/** A recording with its transcript, a story too long for a moment's text, or another person's memory. */
export type Narration = {
  id: string;
  storyId: string;
  /** The id of a moment. */
  ownerId: string;
  /** Null for the storyteller. */
  narratorName: string | null;
  text: string;
  recording: Recording | null;
  /** Its origin, once it has been received or restored: see `getOriginId`. */
  sourceId: string | null;
  /** `hashText` of its words as they were received, which outlasts a correction. Null for the story's own. */
  sourceTextHash: number | null;
  createdAt: number;
};

/** `status` says whether this device has the recording's file. */
export type DeviceNarration = Narration & { status: AttachmentStatus };

/** Returns the moment's text, or else the start of its first narration that has words, with any narrator's name. */
export function getExcerpt(
  moment: Pick<Moment, 'text'>,
  narrations: Pick<Narration, 'text' | 'narratorName'>[],
): string {
  const narration = narrations.find(({ text }) => text !== '');
  if (moment.text || !narration) return moment.text;
  const { narratorName, text } = narration;
  return truncateToLength(
    narratorName === null ? text : `${narratorName} remembers: ${text}`,
    EXCERPT_LENGTH,
  );
}
