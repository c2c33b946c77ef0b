/** A text that lost to another device's edit of the same field. */
export type ReplacedWording = {
  id: string;
  storyId: string;
  /** The id of a moment or a person. */
  ownerId: string;
  /** The owner's field that held `text`. */
  field: string;
  text: string;
  writtenAt: number;
  /** Until it is true, the owner's screen announces the replacement. */
  isSeen: boolean;
};
