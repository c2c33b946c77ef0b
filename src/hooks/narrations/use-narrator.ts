import { getShortName } from '@/domain/family/person-text';
import type { Narration } from '@/domain/narration';
import { getNarratorName } from '@/domain/narrator';
import type { DevicePhoto } from '@/domain/photo';
import { usePeople, useSelf } from '../family/use-people';

interface Narrator {
  /** "Told by Peter", or "Told by you" when the storyteller has no name. */
  byline: string;
  /** The name that the avatar takes its initial and colour from. */
  avatarName: string;
  portrait: DevicePhoto | undefined;
}

/** A narrator has the portrait of the one person in `taggedIds` who goes by their name. */
export function useNarrator(
  narration: Narration,
  taggedIds: string[],
): Narrator {
  const self = useSelf();
  const { narratorName } = narration;
  const selfIds = self ? [self.id] : [];
  const people = usePeople(narratorName === null ? selfIds : taggedIds) ?? [];
  const name = getNarratorName(narration, self);
  const matches = people.filter(
    ({ person }) => name === person.name || name === getShortName(person),
  );
  const [match] = matches.length === 1 ? matches : [];
  return {
    byline: `Told by ${name ?? 'you'}`,
    avatarName: match?.person.name ?? name ?? 'You',
    portrait: match?.portrait,
  };
}
