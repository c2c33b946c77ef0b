import type { ContentRecord } from './sync/sync-record';

/** A text that lost to another device's edit of the same field. */
export type ReplacedWording = {
  id: string;
  storyId: string;
  /** The id of a moment, a person, a photo or a narration. */
  ownerId: string;
  /** For a narration's text or a photo's caption, its moment. */
  momentId: string | null;
  /** The owner's field that held `text`. */
  field: string;
  text: string;
  writtenAt: number;
  /** Until it is true, the owner's screen announces the replacement. */
  isSeen: boolean;
};

/** The references of a wording that was replaced in the record `owner`. */
export function getWordingOwners(
  owner: ContentRecord,
): Pick<ReplacedWording, 'storyId' | 'ownerId' | 'momentId'> {
  const { storyId, ownerId } = owner.content;
  return {
    storyId: String(storyId),
    ownerId: owner.id,
    momentId: typeof ownerId === 'string' ? ownerId : null,
  };
}
