import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  toPersonForm,
  validPersonFormSchema,
  type PersonForm,
} from '@/domain/family/person-form';
import { createPerson, type PersonInput } from '@/domain/family/person-input';
import type { Placement } from '@/domain/family/placement';
import {
  createDefaultPlacement,
  suggestPlacement,
} from '@/domain/family/placement-choices';
import type { Person } from '@/domain/person';
import type { ImportedPhoto } from '@/domain/photo';
import { addRelative, linkRelative } from '@/lib/family/relatives';
import { addSelf, savePerson } from '@/lib/family/save-person';
import { importPickedPhoto } from '@/lib/photos/import-photo';
import type { StackParams } from '@/navigation/routes';
import { showNotice } from '@/stores/notices';
import { runWithPremiumOffer } from '@/stores/premium-store';
import { useActiveStory } from '../stories/use-active-story';
import { useConfirmLeave } from '../use-confirm-leave';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import type { FamilyDetails } from './use-family';

type EditorParams = StackParams['PersonEditor'];

const PICK_MUTATION_KEY = ['pickPortrait'];

export interface PlacementState {
  placement: Placement;
  /** Set when the relative is someone who is already in the story. */
  linkedPerson: Person | null;
}

interface PersonEditor {
  form: UseFormReturn<PersonForm, unknown, PersonInput>;
  /** Null unless a relative is being added. */
  placementState: PlacementState | null;
  setPlacementState: (state: PlacementState) => void;
  submitForm: () => void;
  isBusy: boolean;
  /** Leaves the screen without asking about unsaved changes. */
  closeEditor: () => void;
}

export function usePersonEditor(
  params: EditorParams,
  family: FamilyDetails,
  accountName: string,
): PersonEditor {
  const services = useServices();
  const navigation = useNavigation();
  const { id: storyId } = useActiveStory();
  const [defaultValues] = useState(() =>
    createInitialForm(params, family, storyId, accountName),
  );
  const [initialPlacementState] = useState(() =>
    createInitialPlacement(params, family),
  );
  const [placementState, setPlacementState] = useState(initialPlacementState);
  const form = useForm({
    defaultValues,
    resolver: zodResolver(validPersonFormSchema),
  });
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useConfirmLeave(
    isDirty ||
      placementState?.linkedPerson !== initialPlacementState?.linkedPerson,
  );
  const isPickingPortrait =
    useIsMutating({ mutationKey: PICK_MUTATION_KEY }) > 0;

  function closeEditor(): void {
    // After a double tap, the first save has already left this screen.
    if (!navigation.isFocused()) return;
    allowLeave();
    if (params.mode === 'edit') {
      navigation.goBack();
      return;
    }
    // The tree around the anchor always includes the new relative.
    const personId = placementState?.placement.anchorId ?? defaultValues.id;
    const isSheetOpen = params.mode === 'unconnected';
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Family',
        params: { personId, isSheetOpen },
      }),
    );
  }

  async function saveAndClose(input: PersonInput): Promise<void> {
    const isSaved = await runWithPremiumOffer(() => {
      if (placementState)
        return addRelative(services, input, placementState.placement);
      return (params.mode === 'self' ? addSelf : savePerson)(services, input);
    });
    if (!isSaved) return;
    closeEditor();
    // A large tree can draw the new relative off screen.
    if (placementState) showNotice(`${input.name} is in your tree.`);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      Keyboard.dismiss();
      if (placementState?.linkedPerson) {
        await linkRelative(
          services,
          placementState.linkedPerson,
          placementState.placement,
        );
        closeEditor();
      } else {
        await form.handleSubmit(saveAndClose)();
      }
    },
  });
  const isBusy = isPending || isPickingPortrait;
  return {
    form,
    placementState,
    setPlacementState,
    submitForm: mutate,
    isBusy,
    closeEditor,
  };
}

/** A portrait's location is not used, so picking one asks for no photo access. */
export function usePickPortrait(onPicked: (photo: ImportedPhoto) => void): {
  pickPortrait: () => void;
  isPicking: boolean;
} {
  const services = useServices();
  const { mutate, isPending } = useMutation({
    mutationKey: PICK_MUTATION_KEY,
    mutationFn: async () => {
      const [picked] = await services.photoPicker.pickPhotos(1);
      if (picked) onPicked(await importPickedPhoto(services, picked));
    },
  });
  return { pickPortrait: mutate, isPicking: isPending };
}

function createInitialForm(
  params: EditorParams,
  family: FamilyDetails,
  storyId: string,
  accountName: string,
): PersonForm {
  const node =
    params.mode === 'edit'
      ? family.graph.nodesById.get(params.personId)
      : undefined;
  const name = params.mode === 'self' ? accountName : '';
  const person =
    node?.person ??
    createPerson({ id: createUuid(), storyId, name, createdAt: 0 });
  return toPersonForm(person, family.portraits[person.id]);
}

function createInitialPlacement(
  params: EditorParams,
  family: FamilyDetails,
): PlacementState | null {
  if (params.mode !== 'relative') return null;
  const anchor = family.graph.nodesById.get(params.anchorId);
  if (!anchor) return null;
  const placement = params.kind
    ? createDefaultPlacement(anchor, params.kind)
    : suggestPlacement(family, anchor);
  const linkedNode = family.graph.nodesById.get(params.linkedPersonId ?? '');
  return { placement, linkedPerson: linkedNode?.person ?? null };
}
