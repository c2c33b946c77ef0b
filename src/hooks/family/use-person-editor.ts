import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { isEmptyObject } from 'es-toolkit';
import { useState } from 'react';
import {
  useController,
  useForm,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { PersonDraft } from '@/domain/family/person-draft';
import {
  toPersonForm,
  validPersonFormSchema,
  type PersonForm,
  type Relationship,
} from '@/domain/family/person-form';
import { createPerson, type PersonInput } from '@/domain/family/person-input';
import {
  findPlacementError,
  findUnansweredQuestion,
} from '@/domain/family/placement-choices';
import type { Person } from '@/domain/person';
import { addRelative, linkRelative } from '@/lib/family/relatives';
import {
  addMissingDetails,
  addSelf,
  markAsSelf,
  savePerson,
} from '@/lib/family/save-person';
import type { StackParams } from '@/navigation/routes';
import { showError, showNotice } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import {
  createInitialInput,
  createInitialRelationship,
} from './initial-person-form';
import { useConfirmSave } from './use-confirm-save';
import { useRefetchFamily, type FamilyDetails } from './use-family';
import { usePersonAutosave } from './use-person-draft';
import { PICK_MUTATION_KEY } from './use-pick-portrait';

type EditorParams = StackParams['PersonEditor'];

/** A saved person who is confirmed to be the one that `input` describes. */
interface DuplicateMatch {
  duplicate: Person;
  input: PersonInput;
}

interface PersonEditor {
  form: UseFormReturn<PersonForm, unknown, PersonInput>;
  /** Null unless a relative is being added. */
  relationship: Relationship | null;
  setRelationship: (relationship: Relationship) => void;
  submitForm: () => void;
  /** Marks a saved person as self, instead of adding the one in the form. */
  selectSelf: (person: Person) => void;
  isBusy: boolean;
  hasChanges: boolean;
  /** Discards the draft, and leaves the screen without asking. */
  closeEditor: () => void;
}

/** `family` is the family as it was when the editor opened. */
export function usePersonEditor(
  params: EditorParams,
  family: FamilyDetails,
  accountName: string,
  draft: PersonDraft,
): PersonEditor {
  const services = useServices();
  const navigation = useNavigation();
  const refetchFamily = useRefetchFamily();
  const { id: storyId } = useActiveStory();
  const [initialInput] = useState(() =>
    createInitialInput(params, family, storyId, accountName),
  );
  const [savedForm] = useState(() =>
    toPersonForm(initialInput, createInitialRelationship(params, family)),
  );
  const form = useForm<PersonForm, unknown, PersonInput>({
    defaultValues: { ...savedForm, ...draft },
    resolver: zodResolver(validPersonFormSchema),
  });
  const {
    field: { value: relationship, onChange: setRelationship },
  } = useController({ control: form.control, name: 'relationship' });
  const placement = relationship?.placement;
  const linkedPerson = family.graph.nodesById.get(
    relationship?.linkedPersonId ?? '',
  )?.person;
  const { isDirty } = useFormState({ control: form.control });
  const hasChanges = isDirty || !isEmptyObject(draft);
  const discardDraft = usePersonAutosave(params, form, savedForm);
  const allowLeave = useConfirmLeave(hasChanges, discardDraft);
  const isPickingPortrait =
    useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;
  const confirmSave = useConfirmSave(family, placement);

  function closeEditor(savedId = initialInput.id): void {
    // After a double tap, the first save has already left this screen.
    if (!navigation.isFocused()) return;
    discardDraft().catch(showError);
    allowLeave();
    const isFirstPerson = params.mode === 'self' && family.people.length === 0;
    if (params.mode === 'edit' || isFirstPerson) {
      navigation.goBack();
      return;
    }
    // The tree around the anchor always includes the new relative.
    const personId = relationship?.anchorId ?? savedId;
    const isSheetOpen = params.mode === 'unconnected';
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Family',
        params: { personId, isSheetOpen },
      }),
    );
  }

  async function linkAndClose(person: Person): Promise<void> {
    if (!placement || !(await confirmSave(person))) return;
    await linkRelative(services, person, placement);
    closeEditor();
  }

  async function markAsSelfAndClose(person: Person): Promise<void> {
    if (params.mode !== 'self') return;
    await markAsSelf(services, person, params.isOwnLife);
    closeEditor(person.id);
  }

  const { mutate: reuseDuplicate, isPending: isReusing } = useMutation({
    mutationFn: async ({ duplicate, input }: DuplicateMatch) => {
      await addMissingDetails(services, duplicate.id, input);
      if (params.mode === 'self') return markAsSelfAndClose(duplicate);
      if (!relationship || !placement) {
        closeEditor(duplicate.id);
        return;
      }
      const next = { ...relationship, linkedPersonId: duplicate.id };
      setRelationship(next);
      // Otherwise the form now shows the refusal or the question.
      if (
        !findPlacementError(family, placement, duplicate.id) &&
        !findMissingAnswer(family, next)
      )
        await linkAndClose(duplicate);
    },
  });

  async function saveAndClose(input: PersonInput): Promise<void> {
    const isConfirmed = await confirmSave(
      createPerson({ ...input, createdAt: 0 }),
      params.mode === 'edit'
        ? undefined
        : duplicate => reuseDuplicate({ duplicate, input }),
    );
    if (!isConfirmed) return;
    const isSaved = await runWithPremiumOffer(() => {
      if (placement) return addRelative(services, input, placement);
      if (params.mode === 'self')
        return addSelf(services, input, params.isOwnLife);
      return savePerson(services, input, initialInput);
    });
    if (!isSaved) return;
    // The Family tab would otherwise appear with the family from before the save.
    await refetchFamily();
    closeEditor();
    // A large tree can draw the new relative off screen.
    if (placement) showNotice(`${input.name} is in the tree.`);
    if (params.mode === 'self' && !params.isOwnLife)
      showNotice(`This is now ${input.name}’s story.`);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      Keyboard.dismiss();
      const request = relationship && findMissingAnswer(family, relationship);
      if (request) {
        showNotice(request);
      } else if (linkedPerson) {
        await linkAndClose(linkedPerson);
      } else {
        await form.handleSubmit(saveAndClose)();
      }
    },
  });
  const { mutate: selectSelf } = useMutation({
    mutationFn: markAsSelfAndClose,
  });
  return {
    form,
    relationship,
    setRelationship,
    submitForm: mutate,
    selectSelf,
    isBusy: isPending || isReusing || isPickingPortrait,
    hasChanges,
    closeEditor: () => closeEditor(),
  };
}

function findMissingAnswer(
  { graph: { nodesById } }: FamilyDetails,
  { anchorId, placement, linkedPersonId }: Relationship,
): string | null {
  const anchor = nodesById.get(anchorId);
  if (!anchor || !placement) return 'Choose parent, partner, sibling or child.';
  return findUnansweredQuestion(
    anchor,
    placement,
    nodesById.get(linkedPersonId ?? ''),
  );
}
