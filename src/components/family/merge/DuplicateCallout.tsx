import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { FamilyGraph } from '@/domain/family/graph';
import { useDuplicatePair, useMarkAsDistinct } from '@/hooks/family/use-merge';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';

/** Suggests one merge at a time. */
export function DuplicateCallout({ graph }: { graph: FamilyGraph }): ReactNode {
  const navigation = useNavigation();
  const pair = useDuplicatePair(graph);
  const markAsDistinct = useMarkAsDistinct();
  if (!pair) return null;
  const [first, second] = pair;
  const message =
    first.name === second.name
      ? `${first.name} may be in the tree twice.`
      : `${first.name} and ${second.name} may be the same person.`;
  return (
    <View className="px-5 pb-2">
      <Callout icon={Merge} message={message}>
        <Button
          label="Compare"
          variant="text"
          size="compact"
          onPress={() =>
            navigation.navigate('MergePeople', {
              personId: first.id,
              otherId: second.id,
            })
          }
        />
        <Button
          label="Not the same"
          variant="text"
          size="compact"
          onPress={() => markAsDistinct([first.id, second.id])}
        />
      </Callout>
    </View>
  );
}
