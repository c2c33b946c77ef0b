import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { Arrival } from '@/domain/relatives/arrivals';
import { Text } from '../ui/Text';

/** About three lines on a phone. */
const PREVIEW_LENGTH = 110;

/** The words that would be added: their start, or all of them after a tap. */
export function ArrivalWords({ arrival }: { arrival: Arrival }): ReactNode {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [
    arrival.moment.id,
  ]);
  const text = arrival.memories
    .map(memory => memory.text.trim())
    .filter(Boolean)
    .join('\n\n');
  if (text === '') return null;
  if (text.length <= PREVIEW_LENGTH) return <Text variant="story">{text}</Text>;
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="active:opacity-60"
    >
      <Text variant="story" numberOfLines={isExpanded ? undefined : 2}>
        {text}
      </Text>
      <Text variant="secondary" className="font-sans-semibold text-primary">
        {isExpanded ? 'Show less' : 'Read it all'}
      </Text>
    </Pressable>
  );
}
