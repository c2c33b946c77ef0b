import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { LIFE_STAGES } from '@/domain/prompts/prompts';
import { useStartMoment } from '@/hooks/moments/use-start-moment';
import { useActiveStory } from '@/hooks/stories/use-active-story';

export function PromptsScreen(): ReactNode {
  const { answeredPromptIds } = useActiveStory();
  const startMoment = useStartMoment();
  const [stageIndex, setStageIndex] = useState(0);
  const stagePrompts = LIFE_STAGES[stageIndex]?.prompts ?? [];
  const prompts = stagePrompts.filter(
    ({ id }) => !answeredPromptIds.includes(id),
  );
  const answeredCount = stagePrompts.length - prompts.length;

  return (
    <Screen>
      <StackHeader title="Questions" />
      <ChipRow label="Stage of life">
        {LIFE_STAGES.map(({ title }, index) => (
          <Chip
            key={title}
            label={title}
            isSelected={index === stageIndex}
            onPress={() => setStageIndex(index)}
          />
        ))}
      </ChipRow>
      <ScreenBody key={stageIndex}>
        {prompts.length === 0 ? (
          <Callout
            icon={CircleCheck}
            message="You’ve answered all of these. Try another stage of life."
          />
        ) : (
          <ListGroup
            footer={
              answeredCount > 0
                ? `You’ve answered ${answeredCount} of ${stagePrompts.length}.`
                : undefined
            }
          >
            {prompts.map(prompt => (
              <ListRow
                key={prompt.id}
                title={prompt.question}
                onPress={() => startMoment({ prompt })}
              />
            ))}
          </ListGroup>
        )}
      </ScreenBody>
    </Screen>
  );
}
