import type { Category } from '../category';
import type { StoredFamily } from '../family/stand-ins';
import type { LimitKind } from '../limits';
import type { Moment } from '../moment';
import type { Narration } from '../narration';
import type { Person } from '../person';
import type { StoredImage } from '../photo-image';

export type TargetMoment = Moment & { deletedAt: number | null };

/** The story that a relative's file is received into. Its lists include what is in Recently deleted. */
export interface ReceiveTarget {
  storyId: string;
  isOwnLife: boolean;
  /** In timeline order. */
  moments: TargetMoment[];
  narrations: Narration[];
  /** Photos with their adjusted versions and backs. `ownerId` is a moment or a person. */
  images: (StoredImage & { ownerId: string })[];
  /** By moment id, without deleted photos. */
  photoOrders: Partial<Record<string, number[]>>;
  categories: Category[];
  family: StoredFamily;
  /** `mergedIntoId` is set for a duplicate that was merged into someone else. */
  deletedPeople: (Person & { mergedIntoId: string | null })[];
  /** The people whom the user has confirmed before, by `getConfirmationKey`. */
  confirmedPersonIds: Partial<Record<string, string>>;
  /** How many more moments and people the story takes, and how many photos a moment holds. */
  capacities: Record<LimitKind, number>;
}
