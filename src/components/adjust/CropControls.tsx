import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dragCrop, scaleCrop, type CropHandle } from '@/domain/adjustment/crop';
import type { Rect } from '@/domain/geometry';
import { IconButton } from '../ui/IconButton';

const MOVE_STEP = 0.025;
const SCALE_STEP = 1.15;

const MOVES = [
  { icon: ArrowLeft, label: 'Move left', x: -MOVE_STEP, y: 0 },
  { icon: ArrowUp, label: 'Move up', x: 0, y: -MOVE_STEP },
  { icon: ArrowDown, label: 'Move down', x: 0, y: MOVE_STEP },
  { icon: ArrowRight, label: 'Move right', x: MOVE_STEP, y: 0 },
];

interface CropControlsProps {
  crop: Rect;
  /** What the arrows move. */
  handle: CropHandle;
  onChange: (crop: Rect) => void;
}

/** Does with buttons all that dragging a CropFrame does. */
export function CropControls({
  crop,
  handle,
  onChange,
}: CropControlsProps): ReactNode {
  return (
    <View className="w-full max-w-[330px] flex-row justify-between self-center">
      <IconButton
        icon={Minus}
        label="Smaller frame"
        onPress={() => onChange(scaleCrop(crop, 1 / SCALE_STEP))}
      />
      {MOVES.map(({ icon, label, ...offset }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          onPress={() => onChange(dragCrop(crop, handle, offset))}
        />
      ))}
      <IconButton
        icon={Plus}
        label="Larger frame"
        onPress={() => onChange(scaleCrop(crop, SCALE_STEP))}
      />
    </View>
  );
}
