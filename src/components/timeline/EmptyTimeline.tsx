import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ALL_PROMPTS } from '@/domain/prompts/prompts';
import { useSelf } from '@/hooks/family/use-people';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

const OPENING_PROMPT_COUNT = 3;

/** The prompts that open a story, by id. Others replace them once they are answered. */
const OPENING_ICONS: Record<string, LucideIcon | undefined> = {
  'beginnings-1': Baby,
  'beginnings-2': House,
  'love-1': Heart,
};

export function EmptyTimeline(): ReactNode {
  const navigation = useNavigation();
  const { answeredPromptIds } = useActiveStory();
  const self = useSelf();
  const prompts = sortBy(ALL_PROMPTS, [
    ({ id }) => (id in OPENING_ICONS ? 0 : 1),
  ])
    .filter(({ id }) => !answeredPromptIds.includes(id))
    .slice(0, OPENING_PROMPT_COUNT);

  return (
    <EmptyState
      title="Add your first moment"
      message="Start anywhere. A year is enough, and we’ll put it in order."
    >
      <ListGroup>
        {prompts.map(prompt => (
          <ListRow
            key={prompt.id}
            icon={OPENING_ICONS[prompt.id] ?? MessageCircleQuestionMark}
            title={prompt.question}
            onPress={() => navigation.navigate('Interview', { prompt })}
          />
        ))}
      </ListGroup>
      <View className="flex-row flex-wrap justify-center">
        <Button
          label="Start from your photos"
          icon={Images}
          variant="text"
          size="compact"
          className="px-2"
          onPress={() => navigation.navigate('PhotoImport')}
        />
        <Button
          label="Old prints"
          icon={ScanLine}
          variant="text"
          size="compact"
          className="px-2"
          onPress={() => navigation.navigate('OldPrints')}
        />
      </View>
      {!self && (
        <Button
          label="Telling someone else’s story?"
          variant="mutedText"
          size="compact"
          onPress={() =>
            navigation.navigate('PersonEditor', {
              mode: 'self',
              isOwnLife: false,
            })
          }
        />
      )}
    </EmptyState>
  );
}
