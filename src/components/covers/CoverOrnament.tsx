import type { ReactNode } from 'react';
import { View } from 'react-native';

/** A diamond between two rules. */
export function CoverOrnament({
  color,
  scale,
}: {
  color: string;
  scale: number;
}): ReactNode {
  const rule = (
    <View style={{ width: 44 * scale, height: 1, backgroundColor: color }} />
  );
  return (
    <View className="flex-row items-center" style={{ gap: 8 * scale }}>
      {rule}
      <View
        className="rotate-45"
        style={{ width: 6 * scale, height: 6 * scale, backgroundColor: color }}
      />
      {rule}
    </View>
  );
}
