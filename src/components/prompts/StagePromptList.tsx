import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import type { LifeStage, Prompt } from '@/domain/prompts/prompts';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { Callout } from '../ui/Callout';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface StagePromptListProps {
  stage: LifeStage;
  onSelect: (prompt: Prompt) => void;
}

export function StagePromptList({
  stage,
  onSelect,
}: StagePromptListProps): ReactNode {
  const { answeredPromptIds } = useActiveStory();
  const prompts = stage.prompts.filter(
    ({ id }) => !answeredPromptIds.includes(id),
  );
  const answeredCount = stage.prompts.length - prompts.length;
  if (prompts.length === 0) {
    return (
      <Callout
        icon={CircleCheck}
        message="These are all answered. Try another stage of life."
      />
    );
  }
  return (
    <ListGroup
      footer={
        answeredCount > 0
          ? `${answeredCount} of ${stage.prompts.length} answered.`
          : undefined
      }
    >
      {prompts.map(prompt => (
        <ListRow
          key={prompt.id}
          title={prompt.question}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ListGroup>
  );
}
