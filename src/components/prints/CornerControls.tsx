import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutlineEditor } from '@/hooks/prints/use-outline-editor';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const CORNER_NAMES = ['top left', 'top right', 'bottom right', 'bottom left'];

const ARROWS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
];

/** Moves the selected outline's corners without a drag. */
export function CornerControls({
  editor,
}: {
  editor: OutlineEditor;
}): ReactNode {
  const cornerName = CORNER_NAMES[editor.activeCorner?.cornerIndex ?? 0] ?? '';
  return (
    <View className="items-center gap-2">
      <Text aria-live="polite" className="text-center text-muted-foreground">
        Drag a corner, or nudge the {cornerName} one.
      </Text>
      <View className="flex-row gap-3">
        {ARROWS.map(({ name, icon, x, y }) => (
          <IconButton
            key={name}
            icon={icon}
            label={`Move the ${cornerName} corner ${name}`}
            onPress={() => editor.nudgeCorner({ x, y })}
          />
        ))}
      </View>
      <Button
        label="Next corner"
        variant="text"
        size="compact"
        onPress={editor.selectNextCorner}
      />
    </View>
  );
}
