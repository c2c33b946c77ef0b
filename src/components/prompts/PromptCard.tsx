import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Prompt } from '@/domain/prompts/prompts';
import { useSubjectName } from '@/hooks/family/use-people';
import { useDismissPrompt } from '@/hooks/prompts/use-prompts';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function PromptCard({ prompt }: { prompt: Prompt }): ReactNode {
  const navigation = useNavigation();
  const dismissPrompt = useDismissPrompt();
  const subjectName = useSubjectName();

  return (
    <View className="mx-5 mb-1 mt-2 flex-row rounded-card bg-accent">
      <Pressable
        role="button"
        aria-label={`Answer: ${prompt.question}`}
        onPress={() => navigation.navigate('Interview', { prompt })}
        className="flex-1 gap-0.5 py-3 pl-4 active:opacity-60"
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.4}
          className="text-accent-foreground"
        >
          {`A question for ${subjectName ?? 'you'}`}
        </Text>
        <Text variant="story" className="leading-[24px]">
          {prompt.question}
        </Text>
      </Pressable>
      <IconButton
        icon={X}
        label="Not this question"
        variant="plain"
        onPress={() => dismissPrompt(prompt.id)}
      />
    </View>
  );
}
