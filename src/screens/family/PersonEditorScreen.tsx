import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { PersonFields } from '@/components/family/person-editor/PersonFields';
import { PlacementFields } from '@/components/family/person-editor/PlacementFields';
import { SavedPersonActions } from '@/components/family/person-editor/SavedPersonActions';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { findPlacementError } from '@/domain/family/placement-choices';
import { useFamily, type FamilyDetails } from '@/hooks/family/use-family';
import { usePersonEditor } from '@/hooks/family/use-person-editor';
import { useSetting } from '@/hooks/use-setting';
import { ACCOUNT } from '@/lib/account/account';
import type { StackParams, StackScreenProps } from '@/navigation/routes';

type EditorParams = StackParams['PersonEditor'];

const TITLES: Record<EditorParams['mode'], string> = {
  self: 'Add yourself',
  relative: 'Add a relative',
  unconnected: 'Add someone',
  edit: 'Edit details',
};

export function PersonEditorScreen({
  route,
}: StackScreenProps<'PersonEditor'>): ReactNode {
  const family = useFamily();
  const account = useSetting(ACCOUNT);
  return (
    <Screen>
      {family && account !== undefined ? (
        <PersonEditor
          params={route.params}
          family={family}
          accountName={account?.name ?? ''}
        />
      ) : (
        <Skeleton className="mx-5 mt-[68px] h-20" />
      )}
    </Screen>
  );
}

function PersonEditor({
  params,
  family,
  accountName,
}: {
  params: EditorParams;
  family: FamilyDetails;
  accountName: string;
}): ReactNode {
  const editor = usePersonEditor(params, family, accountName);
  const { placementState } = editor;
  // Checked against the family as it was, or a saved placement would show as a duplicate.
  const [initialFamily] = useState(family);
  const placementError =
    placementState &&
    findPlacementError(
      initialFamily,
      placementState.placement,
      placementState.linkedPerson?.id ?? null,
    );
  const node =
    params.mode === 'edit'
      ? family.graph.nodesById.get(params.personId)
      : undefined;

  return (
    <FormProvider {...editor.form}>
      <StackHeader
        title={
          placementState?.linkedPerson ? 'Link a relative' : TITLES[params.mode]
        }
        dismissKind="cancel"
      >
        <Button
          label="Save"
          size="compact"
          isDisabled={editor.isBusy || placementError !== null}
          onPress={editor.submitForm}
        />
      </StackHeader>
      <ScreenBody>
        {placementState && (
          <PlacementFields
            family={initialFamily}
            state={placementState}
            onChange={editor.setPlacementState}
            error={placementError}
          />
        )}
        {!placementState?.linkedPerson && !placementError && (
          <PersonFields
            isSelf={params.mode === 'self' || node === family.graph.self}
            hasDeathFields={params.mode !== 'self'}
          />
        )}
        {node && (
          <SavedPersonActions
            family={family}
            node={node}
            onDeleted={editor.closeEditor}
          />
        )}
      </ScreenBody>
    </FormProvider>
  );
}
