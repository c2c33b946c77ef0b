import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AddRelativeTiles } from './person-sheet/AddRelativeTiles';

/** The next step, while the tree holds only the storyteller. */
export function FirstRelativePrompt({ selfId }: { selfId: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="mx-5 mt-2">
      <AddRelativeTiles
        title="Now add a relative"
        onAdd={kind =>
          navigation.navigate('PersonEditor', {
            mode: 'relative',
            anchorId: selfId,
            kind,
          })
        }
      />
    </View>
  );
}
