import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Moment } from '@/domain/moment';
import type { Prompt } from '@/domain/prompts/prompts';
import { useSubjectPossessive } from '@/hooks/family/use-people';
import { useAdvanceInterview } from '@/hooks/prompts/use-interview';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { WeeklyQuestionOffer } from './WeeklyQuestionOffer';

interface AnswerSavedStepProps {
  prompt: Prompt;
  moment: Moment;
}

export function AnswerSavedStep({
  prompt,
  moment,
}: AnswerSavedStepProps): ReactNode {
  const navigation = useNavigation();
  const possessive = useSubjectPossessive();
  const advanceInterview = useAdvanceInterview(prompt);
  return (
    <>
      <StackHeader dismissKind="close" />
      <ScreenBody>
        <EmptyState
          icon={Check}
          title={`Saved to ${possessive} story`}
          message={`“${moment.title}” is on the timeline.`}
        >
          <WeeklyQuestionOffer />
        </EmptyState>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Next question"
          onPress={() => advanceInterview({ isSkipped: false })}
        />
        <Button
          label="See the moment"
          variant="text"
          size="compact"
          onPress={() =>
            navigation.navigate('MomentDetail', { momentId: moment.id })
          }
        />
      </ScreenFooter>
    </>
  );
}
