import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { truncateToLength } from '@/domain/text';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const EXCERPT_LENGTH = 180;
/** A text that is only a little longer than its excerpt is shown whole. */
const MAX_WHOLE_LENGTH = 280;

export function NarrationText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_WHOLE_LENGTH;
  return (
    <View>
      <Text variant="story" selectable>
        {isLong && !isExpanded ? formatExcerpt(text) : text.trim()}
      </Text>
      {isLong && (
        <Button
          label={isExpanded ? 'Show less' : 'Read it all'}
          variant="text"
          size="compact"
          className="-mb-2.5 -ml-4 self-start"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

/** Ends at a whole word, without that word's punctuation. */
function formatExcerpt(text: string): string {
  const excerpt = truncateToLength(text.trim(), EXCERPT_LENGTH);
  return `${excerpt.replace(/[\s.,;:]*\s\S{0,30}$/, '')}…`;
}
