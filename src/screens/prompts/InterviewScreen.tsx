import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { AnswerDateStep } from '@/components/prompts/AnswerDateStep';
import { AnswerSavedStep } from '@/components/prompts/AnswerSavedStep';
import { QuestionStep } from '@/components/prompts/QuestionStep';
import { AccentBackdrop } from '@/components/ui/AccentBackdrop';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { proposeYear } from '@/domain/prompts/answer-date';
import type { Prompt } from '@/domain/prompts/prompts';
import { useMoment } from '@/hooks/moments/use-moment';
import { useFirstPrompt, useLifespan } from '@/hooks/prompts/use-interview';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import type { StackScreenProps } from '@/navigation/routes';

export function InterviewScreen({
  route,
}: StackScreenProps<'Interview'>): ReactNode {
  const firstPrompt = useFirstPrompt();
  const { prompt = firstPrompt } = route.params ?? {};
  return (
    <Screen backdrop={<AccentBackdrop />}>
      {prompt && <AnswerSteps key={prompt.id} prompt={prompt} />}
      {prompt === null && <NoQuestionsLeft />}
    </Screen>
  );
}

function AnswerSteps({ prompt }: { prompt: Prompt }): ReactNode {
  const { id: storyId } = useActiveStory();
  const [momentId] = useState(() => createUuid());
  const [isRecorded, setIsRecorded] = useState(false);
  const year = proposeYear(prompt, useLifespan());
  const answer = { momentId, storyId, prompt, year };
  // The editor can save the moment too.
  const moment = useMoment(momentId);

  if (moment) return <AnswerSavedStep prompt={prompt} moment={moment} />;
  if (isRecorded) return <AnswerDateStep answer={answer} />;
  return (
    <QuestionStep answer={answer} onRecorded={() => setIsRecorded(true)} />
  );
}

function NoQuestionsLeft(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <StackHeader dismissKind="close" />
      <ScreenBody>
        <EmptyState
          icon={CircleCheck}
          title="That’s every question for now"
          message="Is there something we haven’t asked? Add a question of your own."
        >
          <Button
            label="Add a question"
            onPress={() => navigation.navigate('Prompts', {})}
          />
        </EmptyState>
      </ScreenBody>
    </>
  );
}
