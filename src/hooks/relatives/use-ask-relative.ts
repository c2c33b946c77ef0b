import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { settings } from '@/db/schema/device';
import { moments } from '@/db/schema/records';
import { isPrivate } from '@/domain/moment';
import type { Topic } from '@/domain/relatives/ask';
import { listAskedTopics, markTopicAsked } from '@/lib/relatives/ask-relative';
import { confirmAction } from '@/stores/confirmation-store';
import { useActiveStory } from '../stories/use-active-story';
import { useDatabaseQuery } from '../use-database-query';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** A message, or the card of the topic's moment. */
type Question = { message: string } | { momentId: string };

export function useAskedTopics(): Topic[] | undefined {
  const story = useActiveStory();
  return useDatabaseQuery({
    key: ['askedTopics', story],
    tables: [settings, moments],
    read: connection => listAskedTopics(connection, story),
  }).data;
}

export function useSendQuestion(
  topic: Topic,
): UseMutationResult<void, Error, Question> {
  const services = useServices();
  const navigation = useNavigation();
  const { id: storyId } = useActiveStory();
  const includesPrivate = 'moment' in topic && isPrivate(topic.moment);
  return useMutation({
    mutationFn: async (question: Question) => {
      if (includesPrivate && !(await confirmPrivateQuestion())) return;
      await markTopicAsked(services, storyId, topic);
      if ('message' in question) {
        await services.messageSharer.shareMessage(question.message);
      } else {
        navigation.navigate('ShareCard', { ...question, includesPrivate });
      }
    },
  });
}

function confirmPrivateQuestion(): Promise<boolean> {
  return confirmAction({
    title: 'This moment is Private',
    message: 'Anyone you ask will learn of it, and can pass on what you send.',
    confirmLabel: 'Ask anyway',
  });
}
