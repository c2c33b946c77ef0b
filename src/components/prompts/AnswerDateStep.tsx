import { useState, type ReactNode } from 'react';
import type { Answer } from '@/domain/prompts/answer-date';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import { useAnswerActions } from '@/hooks/prompts/use-interview';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { RecordingPlayer } from '../recording/RecordingPlayer';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { DecadeButtons } from './DecadeButtons';
import { InterviewHeading } from './InterviewHeading';
import { YearPicker } from './YearPicker';

/** Confirms the proposed year or, without one, saves with the decade that is tapped. */
export function AnswerDateStep({ answer }: { answer: Answer }): ReactNode {
  const [year, setYear] = useState(answer.year);
  const [narration] = useNarrations(answer.momentId) ?? [];
  const { saveAnswer, isSaving, openEditor } = useAnswerActions(answer);
  const hasLargeText = useHasLargeText();
  const detailsButton = (
    <Button
      label="Add more details"
      variant="text"
      size="compact"
      onPress={() => openEditor(year)}
    />
  );
  return (
    <>
      <StackHeader dismissKind="close" />
      <ScreenBody>
        <InterviewHeading label="One last thing" title="When was this?" />
        {year === null ? (
          <DecadeButtons isDisabled={isSaving} onSelect={saveAnswer} />
        ) : (
          <YearPicker year={year} onChange={setYear} />
        )}
        <Card className="gap-2 p-4">
          <Text variant="cardTitle">{answer.prompt.momentTitle}</Text>
          {narration && <RecordingPlayer narration={narration} />}
        </Card>
        {hasLargeText && detailsButton}
      </ScreenBody>
      {(year !== null || !hasLargeText) && (
        <ScreenFooter>
          {year !== null && (
            <Button
              label="Save"
              isBusy={isSaving}
              onPress={() => saveAnswer(year)}
            />
          )}
          {!hasLargeText && detailsButton}
        </ScreenFooter>
      )}
    </>
  );
}
