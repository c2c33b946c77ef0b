import { z } from 'zod';
import type { Setting } from '@/db/repositories/settings';
import { getNarratorProposal } from '@/domain/relatives/sent-story';
import { useSelf } from '../family/use-people';
import { useActiveStory } from '../stories/use-active-story';
import { useSetSetting, useSetting } from '../use-setting';

const SENDER_NAME: Setting<string> = {
  key: 'senderName',
  schema: z.string(),
  defaultValue: '',
};

/** The name used last, or else the user's own in the tree. Undefined while loading. */
export function useSenderName(): [string | undefined, (name: string) => void] {
  const storedName = useSetting(SENDER_NAME);
  const { isOwnLife } = useActiveStory();
  const ownName = getNarratorProposal(useSelf());
  return [
    storedName === '' && isOwnLife ? ownName : storedName,
    useSetSetting(SENDER_NAME),
  ];
}
