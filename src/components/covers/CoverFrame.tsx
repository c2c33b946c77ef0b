import type { ReactNode } from 'react';
import { View } from 'react-native';

interface CoverFrameProps {
  color: string;
  /** The distance between the two rules. */
  gap: number;
  children: ReactNode;
}

/** The double rule of a cover. It fills its parent and centres `children`. */
export function CoverFrame({
  color,
  gap,
  children,
}: CoverFrameProps): ReactNode {
  return (
    <View
      className="flex-1 border"
      style={{ borderColor: color, padding: gap, borderRadius: gap }}
    >
      <View
        className="flex-1 items-center justify-center border"
        style={{ borderColor: `${color}99`, borderRadius: gap / 2 }}
      >
        {children}
      </View>
    </View>
  );
}
