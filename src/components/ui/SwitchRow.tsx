import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '@/theme/effects';
import { mergeClassNames } from './class-names';
import { ListRowContent, type ListRowContentProps } from './ListRow';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Omit<ListRowContentProps, 'trailing' | 'value'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

/** The whole row is the switch, which makes a large touch target. */
export function SwitchRow({
  isOn,
  onChange,
  isDisabled = false,
  ...content
}: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={mergeClassNames(
        'active:bg-secondary',
        isDisabled && 'opacity-50',
      )}
    >
      <ListRowContent {...content} trailing={<SwitchTrack isOn={isOn} />} />
    </Pressable>
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <View
      className={mergeClassNames(
        'w-[50px] rounded-full p-0.5',
        isOn ? 'bg-primary' : 'bg-control',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[26px] w-[26px] rounded-full bg-overlay-foreground" />
      </Animated.View>
    </View>
  );
}
