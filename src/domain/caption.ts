import { UserFacingError } from './errors';

export const MAX_CAPTION_LENGTH = 200;

/** Returns the user's message for a caption that is too long. */
export function getCaptionError(caption: string): string | undefined {
  return caption.length > MAX_CAPTION_LENGTH
    ? `A photo’s caption holds ${MAX_CAPTION_LENGTH} characters. Shorten it a little.`
    : undefined;
}

/** For a typed caption. One from a backup or from sync has no limit. */
export function assertCaptionLength(caption: string): void {
  const userMessage = getCaptionError(caption);
  if (!userMessage) return;
  throw new UserFacingError(
    `caption has ${caption.length} characters`,
    userMessage,
  );
}
