import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { NarratorField } from '@/components/narrations/NarratorField';
import { RecordingPlayer } from '@/components/recording/RecordingPlayer';
import { Button } from '@/components/ui/Button';
import { CharacterCount } from '@/components/ui/CharacterCount';
import { FieldError } from '@/components/ui/FieldError';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_NARRATION_LENGTH } from '@/domain/narration';
import type { NarrationForm } from '@/domain/narration-form';
import { useMoment } from '@/hooks/moments/use-moment';
import {
  useNarrationEditor,
  useNarrationEditorState,
} from '@/hooks/narrations/use-narration-editor';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import type {
  NarrationEditorState,
  NarrationKey,
} from '@/lib/narrations/narration-drafts';
import type { StackScreenProps } from '@/navigation/routes';

export function NarrationEditorScreen({
  route: { params },
}: StackScreenProps<'NarrationEditor'>): ReactNode {
  const state = useNarrationEditorState(params);
  return (
    <Screen>
      {state ? (
        <NarrationEditor
          key={params.narrationId}
          narrationKey={params}
          state={state}
        />
      ) : (
        <Skeleton className="mx-5 mt-[68px] h-20" />
      )}
    </Screen>
  );
}

interface NarrationEditorProps {
  narrationKey: NarrationKey;
  state: NarrationEditorState;
}

function NarrationEditor({
  narrationKey,
  state,
}: NarrationEditorProps): ReactNode {
  const { momentId, narrationId } = narrationKey;
  const moment = useMoment(momentId);
  const narration = useNarrations(momentId)?.find(
    ({ id }) => id === narrationId,
  );
  const { form, saveNarration, isSaving } = useNarrationEditor(
    narrationKey,
    state,
  );
  return (
    <>
      <StackHeader title={moment?.title} dismissKind="cancel">
        <Button
          label="Save"
          size="compact"
          isDisabled={isSaving}
          onPress={saveNarration}
        />
      </StackHeader>
      {narration?.recording && (
        <View className="border-b border-border px-5 pb-3">
          <RecordingPlayer narration={narration} />
        </View>
      )}
      <ScreenBody>
        <NarratorField control={form.control} momentId={momentId} />
        <WordsField control={form.control} />
      </ScreenBody>
    </>
  );
}

/** It has no `maxLength`, which would silently cut pasted text short. */
function WordsField({
  control,
}: {
  control: Control<NarrationForm>;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'text' });
  return (
    <View className="grow gap-1">
      <TextInput
        ref={ref}
        label="The words"
        placeholder="Write or paste it here. Take all the room you need."
        variant="story"
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        value={value}
        onChangeText={onChange}
        className="min-h-[200px] grow text-[18px] leading-[29px]"
      />
      <FieldError message={fieldState.error?.message} />
      <CharacterCount count={value.length} maxCount={MAX_NARRATION_LENGTH} />
    </View>
  );
}
