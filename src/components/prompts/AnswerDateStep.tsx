import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { listDecadeChoices, type Answer } from '@/domain/prompts/answer-date';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import { useAnswerActions, useLifespan } from '@/hooks/prompts/use-interview';
import { RecordingPlayer } from '../recording/RecordingPlayer';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { InterviewHeading } from './InterviewHeading';
import { YearPicker } from './YearPicker';

/** Confirms the proposed year or, without one, saves with the decade that is tapped. */
export function AnswerDateStep({ answer }: { answer: Answer }): ReactNode {
  const [year, setYear] = useState(answer.year);
  const [narration] = useNarrations(answer.momentId) ?? [];
  const { saveAnswer, isSaving, openEditor } = useAnswerActions(answer);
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
      </ScreenBody>
      <ScreenFooter>
        {year !== null && (
          <Button
            label="Save"
            isBusy={isSaving}
            onPress={() => saveAnswer(year)}
          />
        )}
        <Button
          label="Add more details"
          variant="text"
          size="compact"
          onPress={() => openEditor(year)}
        />
      </ScreenFooter>
    </>
  );
}

interface DecadeButtonsProps {
  isDisabled: boolean;
  onSelect: (year: number) => void;
}

export function DecadeButtons({
  isDisabled,
  onSelect,
}: DecadeButtonsProps): ReactNode {
  const choices = listDecadeChoices(useLifespan());
  return (
    <View className="gap-4">
      <Text className="text-center text-muted-foreground">
        Tap a decade, and it’s saved. A guess is fine.
      </Text>
      <View className="flex-row flex-wrap justify-center gap-2">
        {choices.map(({ decade, year }) => (
          <Button
            key={decade}
            label={`${decade}s`}
            variant="secondary"
            className="min-w-[31%] border border-border bg-card px-3"
            isDisabled={isDisabled}
            onPress={() => onSelect(year)}
          />
        ))}
      </View>
    </View>
  );
}
