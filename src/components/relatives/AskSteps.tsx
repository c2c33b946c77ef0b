import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatAskMessage,
  getTopicId,
  getTopicTitle,
  type Topic,
} from '@/domain/relatives/ask';
import {
  useAskedTopics,
  useSendQuestion,
} from '@/hooks/relatives/use-ask-relative';
import { useReplyForm } from '@/hooks/relatives/use-reply-form';
import { Button } from '../ui/Button';
import { Screen, ScreenBody, ScreenFooter } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ReplyFields } from './ReplyFields';

const STEPS = [
  { value: 'question', label: 'Your question' },
  { value: 'reply', label: 'Their reply' },
] as const;

/** Shows the reply once the question has been asked, unless the user picks a step. */
export function AskSteps({ topic }: { topic: Topic }): ReactNode {
  const isAsked = useAskedTopics()?.some(
    asked => getTopicId(asked) === getTopicId(topic),
  );
  const [chosenStep, setStep] = useState<'question' | 'reply'>();
  const [message, setMessage] = useState(() => formatAskMessage(topic));
  const reply = useReplyForm(topic);
  const { mutate: sendQuestion } = useSendQuestion(topic);
  const step = chosenStep ?? (isAsked ? 'reply' : 'question');

  return (
    <Screen>
      <StackHeader title="Ask a relative" />
      <ScreenBody>
        <Text role="heading" variant="cardTitle" className="text-center">
          {getTopicTitle(topic)}
        </Text>
        <SegmentedControl
          label="Step"
          options={STEPS}
          value={step}
          onChange={setStep}
        />
        {step === 'reply' ? (
          <ReplyFields topic={topic} reply={reply} isAsked={isAsked === true} />
        ) : (
          <View className="gap-2">
            <TextField
              label="Your message"
              multiline
              scrollEnabled={false}
              textAlignVertical="top"
              className="min-h-[240px]"
              value={message}
              onChangeText={setMessage}
            />
            <Text variant="secondary" className="px-4">
              It goes as an ordinary message, so they don’t need Heartwood.
            </Text>
            {'moment' in topic && (
              <Button
                label="Send the moment’s card"
                icon={ImageIcon}
                variant="text"
                size="compact"
                onPress={() => sendQuestion({ momentId: topic.moment.id })}
              />
            )}
          </View>
        )}
      </ScreenBody>
      {step === 'question' && (
        <ScreenFooter>
          <Button
            label="Send the question"
            icon={Send}
            isDisabled={message.trim() === ''}
            onPress={() => sendQuestion({ message })}
          />
        </ScreenFooter>
      )}
      {step === 'reply' && ('moment' in topic || reply.year !== null) && (
        <ScreenFooter>
          <Button
            label="Save their reply"
            isBusy={reply.isSaving}
            onPress={() => reply.submitReply(reply.year)}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
