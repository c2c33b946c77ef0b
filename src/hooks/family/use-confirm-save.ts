import { describeRelative } from '@/domain/family/people-list';
import type { Placement } from '@/domain/family/placement';
import {
  describeDoubtfulDate,
  listPossibleDuplicates,
  previewSave,
} from '@/domain/family/save-questions';
import type { Person } from '@/domain/person';
import { markAsDistinct } from '@/lib/family/distinct-people';
import { confirmDate } from '@/stores/confirm-date';
import { confirmAction } from '@/stores/confirmation-store';
import { useServices } from '../use-services';
import { useToday } from '../use-today';
import type { FamilyDetails } from './use-family';

/** Returns a function that asks about a doubtful date and a likely duplicate, and resolves to false to stop. */
export function useConfirmSave(
  family: FamilyDetails,
  placement: Placement | null | undefined,
): (
  person: Person,
  onSamePerson?: (duplicate: Person) => void,
) => Promise<boolean> {
  const services = useServices();
  const today = useToday();

  return async (person, onSamePerson) => {
    const next = previewSave(family, person, placement);
    if (
      !(await confirmDate(describeDoubtfulDate(family, next, person.id, today)))
    )
      return false;

    const isNew =
      family.graph.nodesById.get(person.id)?.person.isPlaceholder ?? true;
    const [duplicate] = isNew ? listPossibleDuplicates(next, person.id) : [];
    if (!duplicate) return true;
    const details = describeRelative(family, duplicate).join(', ');
    const canReuse = onSamePerson && placement?.anchorId !== duplicate.id;
    const isDistinct = await confirmAction({
      title: `${duplicate.name} is already here`,
      message: `${details && `${details}. `}Is this the same person?`,
      confirmLabel: 'No, add another person',
      cancelLabel: 'Go back',
      alternative: canReuse
        ? {
            label: 'Yes, the same person',
            onPress: () => onSamePerson(duplicate),
          }
        : undefined,
    });
    if (isDistinct) await markAsDistinct(services, [person.id, duplicate.id]);
    return isDistinct;
  };
}
