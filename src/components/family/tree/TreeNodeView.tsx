import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { formatLifespan, getShortName } from '@/domain/family/person-text';
import type { TreeNode } from '@/domain/family/tree-layout';
import { SCREEN_LAYOUT_OPTIONS } from '@/domain/family/tree-scene';
import type { Person } from '@/domain/person';
import type { DevicePhoto } from '@/domain/photo';
import { formatCount } from '@/domain/text';
import { useFadeIn } from '@/hooks/family/use-fade-in';
import { TREE_TIMING } from '@/hooks/family/use-tree-camera';
import { MIN_FONT_SIZE } from '@/theme/fonts';
import { mergeClassNames } from '../../ui/class-names';
import { Text } from '../../ui/Text';
import { PersonAvatar } from '../PersonAvatar';

const { nodeWidth, nodeHeight, avatarSize } = SCREEN_LAYOUT_OPTIONS;
const FOCUS_AVATAR_SIZE = 78;
const RING_WIDTH = 3;
const MAX_CAPTION_LENGTH = 13;
/** A slow tap outlasts the default of 500 ms. */
const LONG_PRESS_DELAY_MS = 1200;

interface TreeNodeViewProps {
  node: TreeNode;
  left: number;
  top: number;
  portrait: DevicePhoto | undefined;
  kinship: string | undefined;
  isUser: boolean;
  isFocus: boolean;
  onPress: (personId: string, isLongPress: boolean) => void;
}

/** Its text ignores the system's text size, which zooms the whole tree instead. */
export function TreeNodeView(props: TreeNodeViewProps): ReactNode {
  const { node, left, top, kinship, isUser, isFocus, onPress } = props;
  const { person, hiddenRelativeCount } = node;
  const opacity = useFadeIn(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  // Hit testing outside the parent's bounds follows layout, and not transforms.
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(left, TREE_TIMING),
    top: withTiming(top, TREE_TIMING),
  }));
  const [name = '', caption] = person.isPlaceholder
    ? person.name.split(' ')
    : [getShortName(person), isUser ? 'You' : formatCaption(person, kinship)];
  const nameFontSize = name.length > 9 ? 13 : 15;
  const spokenParts = [
    person.name,
    isUser ? 'you' : kinship,
    hiddenRelativeCount > 0 &&
      formatCount(hiddenRelativeCount, 'more relative'),
  ];

  return (
    <Animated.View style={[{ position: 'absolute' }, positionStyle, fadeStyle]}>
      <Pressable
        testID="tree-node"
        role="button"
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint={
          isFocus ? 'Opens their details' : 'Centres the tree on them'
        }
        onPress={() => onPress(person.id, false)}
        onLongPress={() => onPress(person.id, true)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        className="items-center active:opacity-60"
        style={{ width: nodeWidth, height: nodeHeight }}
      >
        <RingedAvatar {...props} />
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={MIN_FONT_SIZE / nameFontSize}
          maxFontSizeMultiplier={1}
          className={mergeClassNames(
            'mt-1 font-serif-semibold',
            person.isPlaceholder && 'text-muted-foreground',
          )}
          style={{ fontSize: nameFontSize, lineHeight: 20 }}
        >
          {name}
        </Text>
        <Text
          variant="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="-mx-1 text-[12px] leading-[16px]"
        >
          {caption}
        </Text>
        {hiddenRelativeCount > 0 && <CountBadge count={hiddenRelativeCount} />}
      </Pressable>
    </Animated.View>
  );
}

/** The lifespan or, without one, a kinship that is short enough for the node. */
function formatCaption(person: Person, kinship = ''): string {
  return (
    formatLifespan(person, 'c.') ??
    (kinship.length <= MAX_CAPTION_LENGTH ? upperFirst(kinship) : '')
  );
}

/** The focus's avatar is larger, around the same center. */
function RingedAvatar({
  node,
  portrait,
  isFocus,
}: TreeNodeViewProps): ReactNode {
  const size = isFocus ? FOCUS_AVATAR_SIZE : avatarSize;
  const borderWidth = isFocus ? RING_WIDTH : 1;
  return (
    <View
      className={mergeClassNames(
        'items-center justify-center rounded-full bg-card',
        isFocus ? 'border-primary' : 'border-border',
      )}
      style={{
        width: size,
        height: size,
        borderWidth,
        marginTop: (avatarSize - size) / 2,
      }}
    >
      <PersonAvatar
        person={node.person}
        portrait={portrait}
        size={size - 2 * borderWidth - 4}
      />
    </View>
  );
}

function CountBadge({ count }: { count: number }): ReactNode {
  return (
    <View className="absolute right-1 top-[42px] min-w-[26px] rounded-full border-2 border-background bg-accent px-1">
      <Text
        maxFontSizeMultiplier={1}
        className="text-center font-sans-semibold text-[12px] leading-[18px] text-accent-foreground"
      >
        +{count}
      </Text>
    </View>
  );
}
