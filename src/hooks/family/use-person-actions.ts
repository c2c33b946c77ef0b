import type { RelationLink } from '@/domain/family/graph';
import { getShortName } from '@/domain/family/person-text';
import type { Person } from '@/domain/person';
import { RETENTION_DAYS } from '@/domain/record';
import { restoreItem } from '@/lib/recently-deleted/restore-item';
import { deletePerson } from '@/lib/family/delete-person';
import { qualifyLink, unlinkRelatives } from '@/lib/family/relatives';
import {
  markAsSelf,
  setIsOwnLife,
  unmarkAsSelf,
} from '@/lib/family/save-person';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** Asks, deletes the person, calls `onDeleted` and offers Undo. */
export function useDeletePerson(
  person: Person,
  onDeleted: () => void,
): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        ...(person.isPlaceholder
          ? {
              title: `Remove “${person.name}”?`,
              message:
                'The brothers and sisters it joins all stay, but are no longer linked through it.',
              confirmLabel: 'Remove',
            }
          : {
              title: `Delete ${person.name}?`,
              message: `Their relatives and moments stay. You can bring them back from Recently deleted for ${RETENTION_DAYS} days.`,
              confirmLabel: 'Delete',
            }),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deletePerson(services, person.id);
      onDeleted();
      showNotice(
        `${person.name} ${person.isPlaceholder ? 'removed' : 'deleted'}`,
        {
          label: 'Undo',
          onPress: () =>
            void restoreItem(services, { kind: 'person', id: person.id }).catch(
              showError,
            ),
        },
      );
    },
  }).mutate;
}

/** Asks, then removes the relation between `person` and one relative. */
export function useUnlinkRelative(
  person: Person,
): (target: { relative: Person; link: RelationLink }) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async ({
      relative,
      link,
    }: {
      relative: Person;
      link: RelationLink;
    }) => {
      const isConfirmed = await confirmAction({
        title: 'Remove this link?',
        message: `${person.name} and ${relative.name} both stay in the family list, and you can link them again.`,
        confirmLabel: 'Remove link',
        isDestructive: true,
      });
      if (isConfirmed) await unlinkRelatives(services, person.storyId, link);
    },
  }).mutate;
}

export function useQualifyLink(storyId: string): (link: RelationLink) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (link: RelationLink) => qualifyLink(services, storyId, link),
  }).mutate;
}

/** Asks first. */
export function useMarkAsSelf(person: Person): (isOwnLife: boolean) => void {
  const services = useServices();
  return useMutation({
    mutationFn: async (isOwnLife: boolean) => {
      const isConfirmed = await confirmAction({
        title: isOwnLife
          ? `Are you ${person.name}?`
          : `Is this ${person.name}’s story?`,
        message: `Everyone in the tree will be shown by how they’re related to ${isOwnLife ? 'you' : getShortName(person)}.`,
        confirmLabel: isOwnLife ? 'Yes, that’s me' : 'Yes, it is',
      });
      if (isConfirmed) await markAsSelf(services, person, isOwnLife);
    },
  }).mutate;
}

/** Asks first. */
export function useUnmarkAsSelf(
  person: Person,
  isOwnLife: boolean,
): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: isOwnLife
          ? `You aren’t ${person.name}?`
          : `Not ${person.name}’s story?`,
        message:
          'They stay in the tree, with all their links. You can then add the right person, or open their details to mark them.',
        confirmLabel: isOwnLife ? 'That’s not me' : 'It’s not their story',
      });
      if (isConfirmed) await unmarkAsSelf(services, person.id);
    },
  }).mutate;
}

export function useSetIsOwnLife(storyId: string): (isOwnLife: boolean) => void {
  const services = useServices();
  return useMutation({
    mutationFn: (isOwnLife: boolean) =>
      setIsOwnLife(services, storyId, isOwnLife),
  }).mutate;
}
