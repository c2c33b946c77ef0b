import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { highlightMatches } from '@/domain/search/highlights';
import type { Phrase } from '@/domain/search/phrases';

interface HighlightsProps {
  text: string;
  phrases: Phrase[];
}

/** Goes inside a Text, whose font it inherits. */
export function Highlights({ text, phrases }: HighlightsProps): ReactNode {
  return highlightMatches(text, phrases).map((segment, index) =>
    segment.isMatch ? (
      <NativeText
        key={index}
        testID="highlight"
        className="rounded-sm bg-highlight text-foreground"
      >
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}
