import type { RelationLink } from '@/domain/family/graph';
import type { Person } from '@/domain/person';
import { RETENTION_DAYS } from '@/domain/record';
import { restoreItem } from '@/lib/deletion/restore-item';
import { deletePerson } from '@/lib/family/delete-person';
import { unlinkRelatives } from '@/lib/family/relatives';
import { markAsSelf, unmarkAsSelf } from '@/lib/family/save-person';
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
        title: `Delete ${person.name}?`,
        message: `Their relatives and moments stay. You can bring them back from Recently deleted for ${RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deletePerson(services, person.id);
      onDeleted();
      showNotice(`${person.name} deleted`, {
        label: 'Undo',
        onPress: () =>
          void restoreItem(services, { kind: 'person', id: person.id }).catch(
            showError,
          ),
      });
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
        message: `${person.name} and ${relative.name} both stay in your family list, and you can link them again.`,
        confirmLabel: 'Remove link',
        isDestructive: true,
      });
      if (isConfirmed) await unlinkRelatives(services, person.storyId, link);
    },
  }).mutate;
}

/** Asks first. */
export function useMarkAsSelf(person: Person): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: `Are you ${person.name}?`,
        message:
          'Everyone in the tree will be shown by how they’re related to you.',
        confirmLabel: 'Yes, that’s me',
      });
      if (isConfirmed) await markAsSelf(services, person);
    },
  }).mutate;
}

/** Asks first. */
export function useUnmarkAsSelf(person: Person): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: `You aren’t ${person.name}?`,
        message:
          'They stay in the tree, with all their links. You can then add yourself, or open your own name and choose “This is me”.',
        confirmLabel: 'That’s not me',
      });
      if (isConfirmed) await unmarkAsSelf(services, person.id);
    },
  }).mutate;
}
