import type { ReactNode } from 'react';
import { useDecadeAgesText } from '@/hooks/family/use-ages';
import { Text } from '../ui/Text';

export function DecadeAges({
  decade,
  personId,
}: {
  decade: number;
  personId?: string;
}): ReactNode {
  const text = useDecadeAgesText(decade, personId);
  if (text === null) return null;
  return (
    <Text
      variant="secondary"
      maxFontSizeMultiplier={1.4}
      numberOfLines={1}
      className="shrink"
    >
      {text}
    </Text>
  );
}
