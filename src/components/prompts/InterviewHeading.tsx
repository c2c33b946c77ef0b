import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

interface InterviewHeadingProps {
  label: string;
  title: string;
}

export function InterviewHeading({
  label,
  title,
}: InterviewHeadingProps): ReactNode {
  const isCompact = useIsShortWindow();
  return (
    <View
      aria-live="polite"
      className={mergeClassNames('gap-2', !isCompact && 'pt-4')}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={1.4}
        className="text-center text-accent-foreground"
      >
        {label}
      </Text>
      <Text
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={1.4}
        className={mergeClassNames(
          'text-center',
          isCompact && 'text-[22px] leading-[28px]',
        )}
      >
        {title}
      </Text>
    </View>
  );
}
