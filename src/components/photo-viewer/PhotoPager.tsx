import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OverlayLabel } from '../photos/OverlayLabel';
import { IconButton } from '../ui/IconButton';

interface PhotoPagerProps {
  index: number;
  photoCount: number;
  onStep: (step: number) => void;
}

export function PhotoPager({
  index,
  photoCount,
  onStep,
}: PhotoPagerProps): ReactNode {
  return (
    <View className="absolute bottom-2 flex-row items-center gap-3 self-center">
      <IconButton
        icon={ChevronLeft}
        label="Previous photo"
        variant="overlay"
        isDisabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <OverlayLabel text={`${index + 1} of ${photoCount}`} />
      <IconButton
        icon={ChevronRight}
        label="Next photo"
        variant="overlay"
        isDisabled={index === photoCount - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
