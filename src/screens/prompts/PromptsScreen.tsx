import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { OwnQuestionList } from '@/components/prompts/OwnQuestionList';
import { StagePromptList } from '@/components/prompts/StagePromptList';
import { Chip } from '@/components/ui/Chip';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import {
  findLifeStage,
  LIFE_STAGES,
  type Prompt,
} from '@/domain/prompts/prompts';
import type { StackScreenProps } from '@/navigation/routes';

export function PromptsScreen({
  navigation,
  route,
}: StackScreenProps<'Prompts'>): ReactNode {
  const { currentPromptId } = route.params;
  // Undefined selects the user's own questions.
  const [stage, setStage] = useState(
    currentPromptId === undefined ? undefined : findLifeStage(currentPromptId),
  );
  const askPrompt = (prompt: Prompt): void =>
    navigation.popTo('Interview', { prompt });

  return (
    <Screen>
      <StackHeader title="All questions" />
      <ScreenBody>
        <View
          role="radiogroup"
          aria-label="Stage of life"
          className="flex-row flex-wrap gap-x-2"
        >
          <Chip
            label="Your own"
            isSelected={!stage}
            onPress={() => setStage(undefined)}
          />
          {LIFE_STAGES.map(option => (
            <Chip
              key={option.title}
              label={option.title}
              isSelected={option === stage}
              onPress={() => setStage(option)}
            />
          ))}
        </View>
        {stage ? (
          <StagePromptList stage={stage} onSelect={askPrompt} />
        ) : (
          <OwnQuestionList onSelect={askPrompt} />
        )}
      </ScreenBody>
    </Screen>
  );
}
