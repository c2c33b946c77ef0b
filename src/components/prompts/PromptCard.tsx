import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Prompt } from '@/domain/prompts/prompts';
import { useSubjectName } from '@/hooks/family/use-people';
import { useDismissPrompt } from '@/hooks/prompts/use-prompts';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { mergeClassNames } from '../ui/class-names';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function PromptCard({ prompt }: { prompt: Prompt }): ReactNode {
  const navigation = useNavigation();
  const dismissPrompt = useDismissPrompt();
  const subjectName = useSubjectName();

  // A large label is as high as the dismiss button, so the question fits below both.
  const hasLargeText = useHasLargeText();
  return (
    <View className="mx-5 mb-1 mt-2 rounded-card bg-accent">
      <Pressable
        role="button"
        aria-label={`Answer: ${prompt.question}`}
        onPress={() => navigation.navigate('Interview', { prompt })}
        className="gap-0.5 px-4 py-3 active:opacity-60"
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          className="pr-7 text-accent-foreground"
        >
          {`A question for ${subjectName ?? 'you'}`}
        </Text>
        <Text
          variant="story"
          className={mergeClassNames('leading-[24px]', !hasLargeText && 'pr-7')}
        >
          {prompt.question}
        </Text>
      </Pressable>
      <IconButton
        icon={X}
        label="Not this question"
        variant="plain"
        className="absolute right-0 top-0"
        onPress={() => dismissPrompt(prompt.id)}
      />
    </View>
  );
}
