import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { listDecadeChoices } from '@/domain/prompts/answer-date';
import { useLifespan } from '@/hooks/prompts/use-interview';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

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
            label={formatDecade(decade)}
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
