import { zodResolver } from '@hookform/resolvers/zod';
import { range, sampleSize } from 'es-toolkit';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import {
  RECOVERY_WORD_COUNT,
  splitRecoveryWords,
} from '@/domain/recovery-phrase';
import { Button } from '../ui/Button';
import { StepIntro } from '../ui/StepIntro';
import { VerbatimField } from './VerbatimField';

const CHECKED_WORD_COUNT = 3;

interface PhraseCheckFormProps {
  phrase: string;
  isBusy: boolean;
  onVerified: () => void;
  onShowWords: () => void;
}

/** Asks for a few of the words, to confirm that they were written down. */
export function PhraseCheckForm({
  phrase,
  isBusy,
  onVerified,
  onShowWords,
}: PhraseCheckFormProps): ReactNode {
  const [wordIndexes] = useState(pickWordIndexes);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createFormSchema(phrase, wordIndexes)),
    defaultValues: Object.fromEntries(
      wordIndexes.map(index => [getFieldName(index), '']),
    ),
  });
  return (
    <>
      <StepIntro
        icon={ListChecks}
        title="A quick check"
        message="Type these three from your piece of paper, so you know you have them right."
      />
      {wordIndexes.map(index => (
        <VerbatimField
          key={index}
          control={control}
          name={getFieldName(index)}
          label={`Word ${index + 1}`}
        />
      ))}
      <View className="gap-1">
        <Button
          label="Connect"
          isBusy={isBusy}
          onPress={() => void handleSubmit(onVerified)()}
        />
        <Button
          label="See the words again"
          variant="text"
          onPress={onShowWords}
        />
      </View>
    </>
  );
}

function pickWordIndexes(): number[] {
  return sampleSize(range(RECOVERY_WORD_COUNT), CHECKED_WORD_COUNT).sort(
    (first, second) => first - second,
  );
}

function getFieldName(wordIndex: number): string {
  return `word${wordIndex}`;
}

function createFormSchema(
  phrase: string,
  wordIndexes: number[],
): z.ZodObject<Record<string, z.ZodString>> {
  const words = splitRecoveryWords(phrase);
  const fields = wordIndexes.map((index): [string, z.ZodString] => [
    getFieldName(index),
    z
      .string()
      .refine(
        text => splitRecoveryWords(text).join(' ') === words[index],
        `That isn’t word ${index + 1}. Have another look.`,
      ),
  ]);
  return z.object(Object.fromEntries(fields));
}
