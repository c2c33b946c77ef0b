import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Divides its parent into `cellCount` rows and columns. */
export function GuideLines({ cellCount }: { cellCount: number }): ReactNode {
  const indexes = range(1, cellCount);
  return (
    <>
      <View pointerEvents="none" className="absolute inset-0 justify-evenly">
        {indexes.map(index => (
          <View key={index} className="h-px bg-overlay-foreground/50" />
        ))}
      </View>
      <View
        pointerEvents="none"
        className="absolute inset-0 flex-row justify-evenly"
      >
        {indexes.map(index => (
          <View key={index} className="w-px bg-overlay-foreground/50" />
        ))}
      </View>
    </>
  );
}
