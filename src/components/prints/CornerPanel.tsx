import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { OutlineEditor } from '@/hooks/prints/use-outline-editor';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { OutlinePanel } from './OutlinePanel';

const CORNER_NAMES = ['top left', 'top right', 'bottom right', 'bottom left'];

const ARROWS = [
  { name: 'left', icon: ArrowLeft, x: -1, y: 0 },
  { name: 'up', icon: ArrowUp, x: 0, y: -1 },
  { name: 'down', icon: ArrowDown, x: 0, y: 1 },
  { name: 'right', icon: ArrowRight, x: 1, y: 0 },
];

/** Moves the selected outline's corners without a drag. */
export function CornerPanel({
  editor,
  number,
}: {
  editor: OutlineEditor;
  number: number;
}): ReactNode {
  const size = useIsShortWindow() ? 'compact' : 'regular';
  const cornerName = CORNER_NAMES[editor.activeCorner?.cornerIndex ?? 0] ?? '';
  return (
    <OutlinePanel
      title={`Print ${number}`}
      hint={`Drag a corner, or nudge the ${cornerName} one.`}
      controls={
        <>
          <View className="flex-row justify-center gap-3 pt-1">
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
        </>
      }
    >
      <View className="flex-row gap-2">
        <Button
          label="Leave it out"
          variant="secondary"
          size={size}
          className="flex-1 px-2"
          onPress={editor.excludeSelected}
        />
        <Button
          label="Done"
          size={size}
          className="flex-1 px-2"
          onPress={editor.clearSelection}
        />
      </View>
    </OutlinePanel>
  );
}
