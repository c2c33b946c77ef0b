import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface VolumeChipsProps {
  volumeCount: number;
  volumeIndex: number;
  onChange: (volumeIndex: number) => void;
}

export function VolumeChips({
  volumeCount,
  volumeIndex,
  onChange,
}: VolumeChipsProps): ReactNode {
  if (volumeCount === 1) return null;
  return (
    <View className="pb-2">
      <ChipRow label="Volume">
        {range(volumeCount).map(index => (
          <Chip
            key={index}
            label={`Volume ${index + 1}`}
            isSelected={index === volumeIndex}
            onPress={() => onChange(index)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
