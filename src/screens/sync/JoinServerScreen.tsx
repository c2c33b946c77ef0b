import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { JoinResult } from '@/components/sync/JoinResult';
import { ServerAddressField } from '@/components/sync/ServerAddressField';
import { VerbatimField } from '@/components/sync/VerbatimField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StepIntro } from '@/components/ui/StepIntro';
import { getUserMessage } from '@/domain/errors';
import { recoveryPhraseSchema } from '@/domain/recovery-phrase';
import { createServerAddressSchema } from '@/domain/server-address';
import { useJoinServer } from '@/hooks/sync/use-server-account';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { useServices } from '@/hooks/use-services';
import type { StackScreenProps } from '@/navigation/routes';

const LEAVE_QUESTION = {
  title: 'Leave without joining?',
  message: 'What you typed here won’t be kept.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay here',
};

export function JoinServerScreen({
  navigation,
  route,
}: StackScreenProps<'JoinServer'>): ReactNode {
  const formSchema = z.object({
    serverUrl: createServerAddressSchema(useServices().connectivity),
    phrase: recoveryPhraseSchema,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { serverUrl: route.params?.serverUrl ?? '', phrase: '' },
  });
  const {
    mutate: joinServer,
    data: previousStoryIds,
    isPending,
    error,
  } = useJoinServer();
  const allowLeave = useConfirmLeave(
    formState.isDirty && !previousStoryIds,
    undefined,
    LEAVE_QUESTION,
  );
  const submitForm = handleSubmit(account =>
    joinServer(account, {
      onSuccess: storyIds => {
        // Onboarding opens the first story to arrive by itself.
        if (storyIds?.length !== 0) return;
        allowLeave();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen>
      <StackHeader title="Join a family server" dismissKind="close" />
      {previousStoryIds?.length ? (
        <JoinResult
          previousStoryIds={previousStoryIds}
          onClose={() => navigation.goBack()}
        />
      ) : (
        <ScreenBody>
          <StepIntro
            icon={KeyRound}
            title="Bring your story here"
            message="Use the 12 words you wrote down. Phones with the same words share every story."
          />
          <ServerAddressField control={control} name="serverUrl" />
          <VerbatimField
            control={control}
            name="phrase"
            label="Your 12 words"
            placeholder="In order, with spaces between"
            multiline
            textAlignVertical="top"
            className="min-h-[124px] leading-[25px]"
          />
          {error && <FieldError message={getUserMessage(error)} />}
          <Button
            label="Join"
            isBusy={isPending}
            onPress={() => void submitForm()}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}
