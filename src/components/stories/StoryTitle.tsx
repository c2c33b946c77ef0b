import type { ReactNode } from 'react';
import { Text } from '../ui/Text';

interface StoryTitleProps {
  name: string;
  subtitle?: string;
}

export function StoryTitle({ name, subtitle }: StoryTitleProps): ReactNode {
  return (
    <>
      <Text variant="cardTitle" maxFontSizeMultiplier={1.4}>
        {name}
      </Text>
      <Text variant="secondary" maxFontSizeMultiplier={1.6}>
        {subtitle}
      </Text>
    </>
  );
}
