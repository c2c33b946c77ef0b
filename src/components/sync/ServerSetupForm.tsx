import { zodResolver } from '@hookform/resolvers/zod';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { getUserMessage } from '@/domain/errors';
import {
  createServerAddressSchema,
  setupCodeSchema,
} from '@/domain/server-address';
import { useRegisterServerAccount } from '@/hooks/sync/use-server-account';
import { useServices } from '@/hooks/use-services';
import type { ServerAccount } from '@/lib/cloud/server-account';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { StepIntro } from '../ui/StepIntro';
import { ServerAddressField } from './ServerAddressField';
import { VerbatimField } from './VerbatimField';

export function ServerSetupForm({
  onRegistered,
}: {
  onRegistered: (account: ServerAccount) => void;
}): ReactNode {
  const formSchema = z.object({
    serverUrl: createServerAddressSchema(useServices().connectivity),
    setupCode: setupCodeSchema,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { serverUrl: '', setupCode: '' },
  });
  const registration = useRegisterServerAccount(onRegistered);

  function submitForm(): void {
    if (registration.isPending) return;
    void handleSubmit(values => registration.mutate(values))();
  }

  return (
    <>
      <StepIntro
        icon={Server}
        title="Your family’s server"
        message="Whoever looks after it can give you its address and setup code."
      />
      <ServerAddressField control={control} name="serverUrl" />
      <VerbatimField
        control={control}
        name="setupCode"
        label="Setup code"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {registration.error && (
        <FieldError message={getUserMessage(registration.error)} />
      )}
      <Button
        label="Continue"
        isBusy={registration.isPending}
        onPress={submitForm}
      />
    </>
  );
}
