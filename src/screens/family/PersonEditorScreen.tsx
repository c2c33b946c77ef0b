import { isEmptyObject } from 'es-toolkit';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  DetailFields,
  NameFields,
} from '@/components/family/person-editor/PersonFields';
import { PlacementFields } from '@/components/family/person-editor/PlacementFields';
import { SavedPersonActions } from '@/components/family/person-editor/SavedPersonActions';
import { PersonChoiceRow } from '@/components/family/PersonChoiceRow';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { reconcileDraft, type PersonDraft } from '@/domain/family/person-draft';
import { findPlacementError } from '@/domain/family/placement-choices';
import { useFamily, type FamilyDetails } from '@/hooks/family/use-family';
import { useInitialPersonDraft } from '@/hooks/family/use-person-draft';
import { usePersonEditor } from '@/hooks/family/use-person-editor';
import { useSetting } from '@/hooks/use-setting';
import { ACCOUNT } from '@/lib/account/account';
import type { StackParams, StackScreenProps } from '@/navigation/routes';

type EditorParams = StackParams['PersonEditor'];

export function PersonEditorScreen({
  route,
}: StackScreenProps<'PersonEditor'>): ReactNode {
  const family = useFamily();
  const account = useSetting(ACCOUNT);
  const draft = useInitialPersonDraft(route.params);
  return (
    <Screen>
      {family && draft && account !== undefined ? (
        <PersonEditor
          params={route.params}
          family={family}
          accountName={account?.name ?? ''}
          storedDraft={draft}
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
  storedDraft,
}: {
  params: EditorParams;
  family: FamilyDetails;
  accountName: string;
  storedDraft: PersonDraft;
}): ReactNode {
  // Checked against the family as it was, or a saved placement would show as a duplicate.
  const [initialFamily] = useState(family);
  const draft = reconcileDraft(storedDraft, initialFamily.graph);
  const editor = usePersonEditor(params, initialFamily, accountName, draft);
  const hasDraft = !isEmptyObject(draft);
  const { relationship } = editor;
  const { placement, linkedPersonId = null } = relationship ?? {};
  const isLinking = linkedPersonId !== null;
  const placementError = placement
    ? findPlacementError(initialFamily, placement, linkedPersonId)
    : null;
  const node =
    params.mode === 'edit'
      ? family.graph.nodesById.get(params.personId)
      : undefined;
  const isUser =
    params.mode === 'self'
      ? params.isOwnLife
      : node === family.graph.self && family.subjectName === null;

  return (
    <FormProvider {...editor.form}>
      <StackHeader
        title={isLinking ? 'Link a relative' : getTitle(params)}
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
        {hasDraft && (
          <Callout
            icon={PenLine}
            message="Your unsaved changes are just as you left them."
          />
        )}
        {!isLinking && <NameFields />}
        {params.mode === 'self' && initialFamily.people.length > 0 && (
          <ListGroup>
            <PersonChoiceRow
              family={initialFamily}
              title="Choose someone already in the tree"
              sheetTitle={isUser ? 'Which one is you?' : 'Whose story is it?'}
              person={null}
              excludedId={undefined}
              onSelect={editor.selectSelf}
            />
          </ListGroup>
        )}
        {relationship && (
          <PlacementFields
            family={initialFamily}
            relationship={relationship}
            onChange={editor.setRelationship}
            error={placementError}
          />
        )}
        {!isLinking && (
          <DetailFields
            isUser={isUser}
            isInitiallyOpen={params.mode === 'edit' || hasDraft}
          />
        )}
        {node && (
          <SavedPersonActions
            family={family}
            node={node}
            canMerge={!editor.hasChanges}
            onDeleted={editor.closeEditor}
          />
        )}
      </ScreenBody>
    </FormProvider>
  );
}

function getTitle(params: EditorParams): string {
  switch (params.mode) {
    case 'self':
      return params.isOwnLife ? 'Add yourself' : 'Whose story is it?';
    case 'relative':
      return 'Add a relative';
    case 'unconnected':
      return 'Add someone';
    case 'edit':
      return 'Edit details';
  }
}
