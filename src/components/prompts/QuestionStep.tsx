import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import List from 'lucide-react-native/icons/list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Answer } from '@/domain/prompts/answer-date';
import { findLifeStage } from '@/domain/prompts/prompts';
import { useSubjectName } from '@/hooks/family/use-people';
import { useMomentCapacity } from '@/hooks/premium/use-moment-capacity';
import {
  useAdvanceInterview,
  useAnswerDraft,
} from '@/hooks/prompts/use-interview';
import { useRecorder } from '@/hooks/recording/use-recorder';
import { RecorderPanel } from '../recording/RecorderPanel';
import { Button } from '../ui/Button';
import { StackHeader } from '../ui/StackHeader';
import { InterviewHeading } from './InterviewHeading';
import { StoryFullState } from './StoryFullState';

interface QuestionStepProps {
  answer: Answer;
  onRecorded: () => void;
}

export function QuestionStep({
  answer,
  onRecorded,
}: QuestionStepProps): ReactNode {
  const { momentId, prompt } = answer;
  const navigation = useNavigation();
  const subjectName = useSubjectName();
  const capacity = useMomentCapacity();
  const recorder = useRecorder({ momentId, onSaved: onRecorded });
  const { hasAudio } = recorder;
  useAnswerDraft(answer, hasAudio);

  return (
    <>
      <StackHeader
        title={findLifeStage(prompt.id)?.title ?? 'Questions'}
        dismissKind="close"
      >
        {!hasAudio && (
          <Button
            icon={List}
            label="All"
            accessibilityLabel="All questions"
            className="gap-1.5 px-3"
            variant="outline"
            size="compact"
            onPress={() =>
              navigation.navigate('Prompts', { currentPromptId: prompt.id })
            }
          />
        )}
      </StackHeader>
      {/* A sync that fills the story must not interrupt a recording. */}
      {capacity === 0 && !hasAudio && <StoryFullState />}
      {((capacity ?? 0) > 0 || hasAudio) && (
        <RecorderPanel
          recorder={recorder}
          idleFooter={<QuestionActions answer={answer} />}
        >
          <InterviewHeading
            label={`A question for ${subjectName ?? 'you'}`}
            title={prompt.question}
          />
        </RecorderPanel>
      )}
    </>
  );
}

function QuestionActions({ answer }: { answer: Answer }): ReactNode {
  const { momentId, prompt, year } = answer;
  const navigation = useNavigation();
  const advanceInterview = useAdvanceInterview(prompt);
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Write instead"
        icon={Pencil}
        variant="secondary"
        className="grow px-3"
        onPress={() =>
          navigation.navigate('MomentEditor', {
            momentId,
            preset: { prompt, year },
          })
        }
      />
      <Button
        label="Skip"
        icon={ArrowRight}
        variant="secondary"
        className="grow px-3"
        onPress={() => advanceInterview({ isSkipped: true })}
      />
      <Button
        label="Ask a relative"
        icon={MessageCircle}
        variant="text"
        size="compact"
        className="-my-1.5 w-full"
        onPress={() => navigation.navigate('AskRelative', { prompt })}
      />
    </View>
  );
}
