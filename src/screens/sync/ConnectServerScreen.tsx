import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';
import { PhraseCheckForm } from '@/components/sync/PhraseCheckForm';
import { RecoveryWords } from '@/components/sync/RecoveryWords';
import { ServerSetupForm } from '@/components/sync/ServerSetupForm';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StepIntro } from '@/components/ui/StepIntro';
import { useCloudChange } from '@/hooks/sync/use-sync';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { connectServer } from '@/lib/cloud/cloud-config';
import type { ServerAccount } from '@/lib/cloud/server-account';
import type { StackScreenProps } from '@/navigation/routes';

const LEAVE_QUESTION = {
  title: 'Leave without connecting?',
  message:
    'Nothing has gone to the server yet. If you start again, you’ll get 12 new words.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay here',
};

/** Nothing is uploaded until the user has shown that the words are written down. */
export function ConnectServerScreen({
  navigation,
}: StackScreenProps<'ConnectServer'>): ReactNode {
  const [account, setAccount] = useState<ServerAccount | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const connection = useCloudChange(connectServer);
  const allowLeave = useConfirmLeave(
    account !== null,
    undefined,
    LEAVE_QUESTION,
  );
  const stepNumber = account ? 2 + Number(isChecking) : 1;

  function closeScreen(): void {
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader title={`Step ${stepNumber} of 3`} dismissKind="close" />
      {/* The key returns each step to the top of the scroll view. */}
      <ScreenBody key={stepNumber}>
        {!account && <ServerSetupForm onRegistered={setAccount} />}
        {account && !isChecking && (
          <WordsStep account={account} onDone={() => setIsChecking(true)} />
        )}
        {account && isChecking && (
          <PhraseCheckForm
            phrase={account.phrase}
            isBusy={connection.isPending}
            onVerified={() =>
              connection.mutate(account, { onSuccess: closeScreen })
            }
            onShowWords={() => setIsChecking(false)}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

function WordsStep({
  account,
  onDone,
}: {
  account: ServerAccount;
  onDone: () => void;
}): ReactNode {
  return (
    <>
      <StepIntro
        icon={PenLine}
        title="Write these down"
        message="These 12 words are the only key to your story on the server. Put them on paper, in order, with the address. Nobody can get them back for you."
      />
      <RecoveryWords {...account} />
      <Button label="I’ve written them down" onPress={onDone} />
    </>
  );
}
