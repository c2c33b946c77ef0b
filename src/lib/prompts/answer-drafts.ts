import { deleteDraft } from '@/db/repositories/drafts';
import { listNarrations } from '@/db/repositories/narrations';
import { listOpenSessions } from '@/db/repositories/recording-sessions';
import type { Answer } from '@/domain/prompts/answer-date';
import type { AppServices } from '../app-services';

/** Deletes the answer's draft, unless it has a finished or unfinished recording. */
export function discardDraftWithoutAudio(
  { database }: Pick<AppServices, 'database'>,
  { storyId, momentId }: Answer,
): Promise<void> {
  return database.write(async transaction => {
    const sessions = await listOpenSessions(transaction, storyId);
    const narrations = await listNarrations(transaction, [momentId]);
    const hasAudio =
      narrations.length > 0 ||
      sessions.some(session => session.momentId === momentId);
    if (!hasAudio) await deleteDraft(transaction, momentId);
  });
}
