import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { formatCount } from '@/domain/text';
import type { ReceiveChoices } from '@/domain/relatives/choices';
import type { ReceivedFile } from '@/lib/relatives/read-received-file';
import {
  getReceiveHistorySetting,
  type Receipt,
} from '@/lib/relatives/receive-history';
import { receiveMoments } from '@/lib/relatives/receive-moments';
import { undoReceive } from '@/lib/relatives/undo-receive';
import { showNotice } from '@/stores/notices';
import { useActiveStory } from '../stories/use-active-story';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';
import { useSetting } from '../use-setting';
import { useTask, type Task } from '../use-task';

/** Leaves the screen once the moments are saved. */
export function useReceiveMoments(
  file: ReceivedFile,
): Task<ReceiveChoices, undefined> {
  const services = useServices();
  const navigation = useNavigation();
  const story = useActiveStory();
  const { mutate: undoReceipt } = useUndoReceive();
  return useTask(async (choices: ReceiveChoices, options) => {
    const receipt = await receiveMoments(
      services,
      { file, story, choices },
      options,
    );
    if (navigation.isFocused()) navigation.goBack();
    if (receipt) {
      showNotice(
        `Added ${formatCount(receipt.momentCount, 'moment')} from ${choices.senderName}`,
        { label: 'Undo', onPress: () => undoReceipt(receipt.id) },
      );
    } else {
      showNotice('Everything in the file is already in the story');
    }
    return undefined;
  });
}

export function useLatestReceipt(): Receipt | undefined {
  return useSetting(getReceiveHistorySetting(useActiveStory().id))?.receipts[0];
}

export function useUndoReceive(): UseMutationResult<unknown, Error, string> {
  const services = useServices();
  const { id: storyId } = useActiveStory();
  return useMutation({
    mutationFn: async (receiptId: string) => {
      const { hasRetainedRecords } = await undoReceive(
        services,
        storyId,
        receiptId,
      );
      showNotice(
        hasRetainedRecords
          ? 'Undone. What you have worked on since is still there.'
          : 'Undone. The story is as it was.',
      );
    },
  });
}
