import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { toOwnPrompt } from '@/domain/prompts/own-questions';
import type { Prompt } from '@/domain/prompts/prompts';
import {
  useOwnQuestionForm,
  useRemoveOwnQuestion,
} from '@/hooks/prompts/use-own-questions';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { ListGroup } from '../ui/ListGroup';
import { MenuSheet } from '../ui/MenuSheet';
import { Text } from '../ui/Text';

interface OwnQuestionListProps {
  onSelect: (prompt: Prompt) => void;
}

export function OwnQuestionList({ onSelect }: OwnQuestionListProps): ReactNode {
  const prompts = useActiveStory().ownQuestions.map(toOwnPrompt).reverse();
  const { control, addQuestion } = useOwnQuestionForm();
  return (
    <>
      <View className="gap-3">
        <FormTextField
          control={control}
          name="question"
          label="A question of your own"
          placeholder="Why did we leave Leeds?"
          returnKeyType="done"
          onSubmitEditing={() => addQuestion()}
        />
        <Button label="Add question" icon={Plus} onPress={addQuestion} />
      </View>
      {prompts.length > 0 && (
        <ListGroup>
          {prompts.map(prompt => (
            <OwnQuestionRow
              key={prompt.id}
              prompt={prompt}
              onSelect={onSelect}
            />
          ))}
        </ListGroup>
      )}
      <Text variant="secondary" className="px-4">
        Your own questions are asked first. Each one becomes the title of its
        answer.
      </Text>
    </>
  );
}

function OwnQuestionRow({
  prompt,
  onSelect,
}: OwnQuestionListProps & { prompt: Prompt }): ReactNode {
  const isAnswered = useActiveStory().answeredPromptIds.includes(prompt.id);
  const removeQuestion = useRemoveOwnQuestion();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View className="ml-4 flex-row items-center border-t border-border pr-1">
      <Pressable
        role="button"
        onPress={() => onSelect(prompt)}
        className="min-h-[52px] flex-1 justify-center py-3 active:opacity-60"
      >
        <Text>{prompt.question}</Text>
        {isAnswered && <Text variant="secondary">Answered</Text>}
      </Pressable>
      <IconButton
        icon={Ellipsis}
        label={`More: ${prompt.question}`}
        variant="plain"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title="Your question"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            title: 'Remove this question',
            icon: Trash,
            isDestructive: true,
            onPress: () => removeQuestion(prompt.question),
          },
        ]}
      />
    </View>
  );
}
