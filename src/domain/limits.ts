import { UserFacingError } from './errors';

export const MAX_PHOTOS_PER_MOMENT = 4;

export const FREE_LIMITS = { moments: 50, people: 25, photos: 1 } as const;

export type LimitKind = keyof typeof FREE_LIMITS;

const PREMIUM_LIMITS: Record<LimitKind, number> = {
  moments: Infinity,
  people: Infinity,
  photos: MAX_PHOTOS_PER_MOMENT,
};

const LIMIT_MESSAGES: Record<LimitKind, string> = {
  moments: `A free story holds ${FREE_LIMITS.moments} moments.`,
  people: `A free family tree holds ${FREE_LIMITS.people} people.`,
  photos: `A moment holds one photo, or ${MAX_PHOTOS_PER_MOMENT} with Premium.`,
};

export class LimitReachedError extends UserFacingError {
  readonly limitKind: LimitKind;

  constructor(limitKind: LimitKind, newCount: number) {
    super(
      `${limitKind} count ${newCount} exceeds the limit`,
      LIMIT_MESSAGES[limitKind],
    );
    this.limitKind = limitKind;
  }
}

export function getLimit(kind: LimitKind, isPremium: boolean): number {
  return isPremium ? PREMIUM_LIMITS[kind] : FREE_LIMITS[kind];
}

/** Limits only block growth: what is already past one can still be edited. */
export function assertWithinLimit(
  kind: LimitKind,
  isPremium: boolean,
  counts: { currentCount: number; newCount: number },
): void {
  const { currentCount, newCount } = counts;
  if (newCount > currentCount && newCount > getLimit(kind, isPremium)) {
    throw new LimitReachedError(kind, newCount);
  }
}
