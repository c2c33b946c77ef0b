import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDecade } from '@/domain/dates';
import { AfterFirstFrame } from '../app/AfterFirstFrame';
import { DecadeAges } from '../family/DecadeAges';
import { Text } from '../ui/Text';

interface DecadeHeaderProps {
  decade: number;
  /** Whose ages to show in place of the storyteller's. */
  personId?: string;
  /** The pinned copy repeats a row of the list, so screen readers skip it. */
  isPinned: boolean;
}

export function DecadeHeader({
  decade,
  personId,
  isPinned,
}: DecadeHeaderProps): ReactNode {
  return (
    <View
      aria-hidden={isPinned}
      className="flex-row items-baseline justify-between gap-3 bg-background py-2"
    >
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.4}
        className="text-primary"
      >
        {formatDecade(decade)}
      </Text>
      <AfterFirstFrame>
        <DecadeAges decade={decade} personId={personId} />
      </AfterFirstFrame>
    </View>
  );
}
