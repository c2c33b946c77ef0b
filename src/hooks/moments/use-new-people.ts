import { useFormContext, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { createPerson } from '@/domain/family/person-input';
import type { MomentForm } from '@/domain/moment-form';
import type { Person } from '@/domain/person';
import { assertCanAdd } from '@/lib/premium/entitlement';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export interface NewPeople {
  /** Named in the editor. They have no record until the moment is saved. */
  newPeople: Person[];
  /** Adds and tags a name, offering Premium first when the family is full. */
  addPerson: (name: string) => void;
}

export function useNewPeople(): NewPeople {
  const { database } = useServices();
  const { control, getValues, setValue } = useFormContext<MomentForm>();
  const names = useWatch({ control, name: 'newPeople' });

  const { mutate: addPerson } = useMutation({
    mutationFn: (name: string) =>
      runWithPremiumOffer(async () => {
        const { storyId, personIds, newPeople } = getValues();
        const taggedCount = newPeople.filter(({ id }) =>
          personIds.includes(id),
        ).length;
        await database.read(connection =>
          assertCanAdd(connection, storyId, 'people', taggedCount + 1),
        );
        const id = createUuid();
        setValue('newPeople', [...newPeople, { id, name }]);
        setValue('personIds', [...personIds, id], { shouldDirty: true });
      }),
  });

  const storyId = getValues('storyId');
  return {
    newPeople: names.map(name =>
      createPerson({ ...name, storyId, createdAt: 0 }),
    ),
    addPerson,
  };
}
