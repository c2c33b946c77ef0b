import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Crop from 'lucide-react-native/icons/crop';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PrintPhoto } from '@/hooks/prints/use-print-photo';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { Button } from '../ui/Button';
import { BackSheet } from './BackSheet';

export function PrintTools({
  printPhoto: { photo, turn, editPhoto, openAdjust, isOpeningAdjust },
  isDisabled,
}: {
  printPhoto: PrintPhoto;
  isDisabled: boolean;
}): ReactNode {
  const isShort = useIsShortWindow();
  const [isBackOpen, setIsBackOpen] = useState(false);
  const tools: { label: string; icon: LucideIcon; onPress: () => void }[] = [
    { label: 'Turn', icon: RotateCw, onPress: turn },
    { label: 'Adjust', icon: Crop, onPress: openAdjust },
    {
      label: 'The back',
      icon: photo.back ? Check : FlipHorizontal2,
      onPress: () => setIsBackOpen(true),
    },
  ];
  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {tools.map(tool => (
        <Button
          key={tool.label}
          {...tool}
          // The three fit in one row of a small phone only without their icons.
          icon={isShort ? undefined : tool.icon}
          variant="secondary"
          size="compact"
          className="gap-1.5 border border-border bg-card px-3.5"
          isDisabled={isDisabled || isOpeningAdjust}
        />
      ))}
      <BackSheet
        isOpen={isBackOpen}
        back={photo.back}
        onChange={back => editPhoto({ back })}
        onClose={() => setIsBackOpen(false)}
      />
    </View>
  );
}
