import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { DeleteMomentButton } from '@/components/moment-editor/DeleteMomentButton';
import { DateFields } from '@/components/moment-editor/DateFields';
import { DetailFields } from '@/components/moment-editor/DetailFields';
import { EditorNarrations } from '@/components/moment-editor/EditorNarrations';
import { PhotoSlots } from '@/components/moment-editor/PhotoSlots';
import { SUGGESTIONS_CLEARANCE } from '@/components/moment-editor/PlaceField';
import { WritingFields } from '@/components/moment-editor/WritingFields';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  useEditorState,
  useMomentEditor,
} from '@/hooks/moments/use-moment-editor';
import { useIsPickingPhotos } from '@/hooks/moments/use-moment-photos';
import type { EditorState } from '@/lib/moments/drafts';
import type { StackScreenProps } from '@/navigation/routes';

export function MomentEditorScreen({
  route,
}: StackScreenProps<'MomentEditor'>): ReactNode {
  const { momentId } = route.params;
  const state = useEditorState(route.params);
  return (
    <Screen>
      {state ? (
        <MomentEditor key={momentId} state={state} />
      ) : (
        <Skeleton className="mx-5 mt-[68px] h-20" />
      )}
    </Screen>
  );
}

function MomentEditor({ state }: { state: EditorState }): ReactNode {
  const { form, saveMoment, isSaving, deleteMoment } = useMomentEditor(state);
  const isPickingPhotos = useIsPickingPhotos();
  const [isPlaceFocused, setIsPlaceFocused] = useState(false);
  const { isNew } = state;
  return (
    <FormProvider {...form}>
      <StackHeader
        title={isNew ? 'New moment' : 'Edit moment'}
        dismissKind="cancel"
      >
        <Button
          label="Save"
          size="compact"
          isDisabled={isSaving || isPickingPhotos}
          onPress={saveMoment}
        />
      </StackHeader>
      <ScreenBody
        keyboardClearance={isPlaceFocused ? SUGGESTIONS_CLEARANCE : undefined}
      >
        <PhotoSlots />
        <WritingFields />
        <EditorNarrations />
        <DateFields />
        <DetailFields onPlaceFocusChange={setIsPlaceFocused} />
        {!isNew && <DeleteMomentButton onPress={deleteMoment} />}
      </ScreenBody>
    </FormProvider>
  );
}
