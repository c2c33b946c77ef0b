import { useNavigation } from '@react-navigation/native';
import { countDownloadingAttachments } from '@/db/repositories/attachments';
import { formatCount } from '@/domain/text';
import {
  disconnectCloud,
  switchToICloud,
  type CloudConfig,
} from '@/lib/cloud/cloud-config';
import { deleteServerData } from '@/lib/cloud/delete-server-data';
import { confirmAction } from '@/stores/confirmation-store';
import { showError, showNotice } from '@/stores/notices';
import { useServices } from '../use-services';
import { useCloudChange } from './use-sync';

type Question = Parameters<typeof confirmAction>[0];

const PHRASE_WARNING =
  'This phone will forget your 12 words, so make sure you have them written down.';

/** Each action asks before it changes anything. */
interface CloudActions {
  chooseICloud: () => void;
  setUpServer: () => void;
  disconnect: () => void;
  deleteData: (serverUrl: string) => void;
  isDeletingData: boolean;
}

export function useCloudActions(config: CloudConfig): CloudActions {
  const navigation = useNavigation();
  const runAfterConfirmation = useRunAfterConfirmation();
  const iCloudChoice = useCloudChange(switchToICloud);
  const disconnection = useCloudChange(disconnectCloud);
  const deletion = useCloudChange(deleteServerData);
  const phraseWarning = config.kind === 'server' ? ` ${PHRASE_WARNING}` : '';

  const openServerSetup = (): void => navigation.navigate('ConnectServer');

  async function confirmDeletion(serverUrl: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your data from the server?',
      message:
        'This phone first fetches anything it lacks, and keeps your stories. Then the server’s copy is deleted for good, your 12 words stop working, and your other phones stop keeping in step.',
      confirmLabel: 'Delete from the server',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(serverUrl, {
      onSuccess: () => showNotice('Your data is gone from the server.'),
    });
  }

  return {
    chooseICloud: () =>
      runAfterConfirmation(iCloudChoice.mutate, {
        title: 'Use this phone’s iCloud?',
        message: `Every story on this phone, Private moments too, will be copied to the iCloud account it is signed in to.${phraseWarning}`,
        confirmLabel: 'Use iCloud',
      }),
    setUpServer: () =>
      config.kind === 'server'
        ? runAfterConfirmation(openServerSetup, {
            title: 'Leave your other phones?',
            message: `You get 12 new words, and stop keeping in step with phones that use the old ones.${phraseWarning}`,
            confirmLabel: 'Set up again',
            isDestructive: true,
          })
        : openServerSetup(),
    disconnect: () =>
      runAfterConfirmation(disconnection.mutate, {
        title: 'Keep your story on this phone only?',
        message: `Everything stays on this phone, and the copy in your cloud is left as it is. New changes won’t be copied.${phraseWarning}`,
        confirmLabel: 'Disconnect',
      }),
    deleteData: serverUrl => void confirmDeletion(serverUrl),
    isDeletingData: deletion.isPending,
  };
}

/** The question also warns about photos that only the current cloud has. */
function useRunAfterConfirmation(): (
  action: () => void,
  question: Question,
) => void {
  const { database } = useServices();
  async function askQuestion(question: Question): Promise<boolean> {
    const fileCount = await database.read(countDownloadingAttachments);
    const warning = `\n\nThis phone is still waiting for ${formatCount(fileCount, 'photo or recording', 'photos or recordings')}, which will stay behind in the cloud you use now.`;
    return confirmAction({
      ...question,
      message: question.message + (fileCount > 0 ? warning : ''),
    });
  }
  return (action, question) => {
    askQuestion(question)
      .then(isConfirmed => {
        if (isConfirmed) action();
      })
      .catch(showError);
  };
}
