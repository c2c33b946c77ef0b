import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { fitFontSize } from '@/theme/fit-font-size';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

const MAX_FONT_SCALE = 1.4;

interface FittedNameProps {
  name: string;
  maxFontSize: number;
  /** How much of the window's width the name cannot use. */
  reservedWidth: number;
  className?: string;
}

/** A person's name as a heading, set small enough that no word of it breaks. */
export function FittedName({
  name,
  maxFontSize,
  reservedWidth,
  className,
}: FittedNameProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fontSize = fitFontSize(
    name,
    maxFontSize * Math.min(fontScale, MAX_FONT_SCALE),
    width - reservedWidth,
  );
  return (
    <Text
      role="heading"
      variant="heading"
      allowFontScaling={false}
      className={mergeClassNames('max-w-full', className)}
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
    >
      {name}
    </Text>
  );
}
