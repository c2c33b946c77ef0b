import { idSchema } from '../record';

const MOMENT_URL_PATTERN = /^heartwood:\/\/moment\/([^/?#]*)/i;

export function formatMomentUrl(momentId: string): string {
  return `heartwood://moment/${momentId}`;
}

/** Returns the moment's id, or null when `url` is not a link to a moment. */
export function parseMomentUrl(url: string): string | null {
  const momentId = MOMENT_URL_PATTERN.exec(url)?.[1]?.toLowerCase();
  return idSchema.safeParse(momentId).data ?? null;
}
