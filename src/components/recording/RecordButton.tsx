import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const RING = 'rounded-full border border-primary/15';

/** The one large button, inside tree rings. */
export function RecordButton({ onPress }: { onPress: () => void }): ReactNode {
  const ringStyle = { padding: useIsShortWindow() ? 6 : 20 };
  return (
    <View className="items-center gap-1">
      <Pressable
        role="button"
        aria-label="Start recording"
        onPress={() => onPress()}
        className="mb-3 active:opacity-70"
      >
        <View className={RING} style={ringStyle}>
          <View className={RING} style={ringStyle}>
            <View className={RING} style={ringStyle}>
              <View className="h-28 w-28 items-center justify-center rounded-full bg-primary">
                <Icon icon={Mic} size={44} color="primaryForeground" />
              </View>
            </View>
          </View>
        </View>
      </Pressable>
      <Text variant="button" className="text-center">
        Tap, and just talk
      </Text>
      <Text variant="secondary" className="text-center">
        You can pause whenever you like.
      </Text>
    </View>
  );
}
