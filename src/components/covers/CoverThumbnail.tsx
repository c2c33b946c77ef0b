import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverStyle } from '@/domain/cover-style';
import { COVER_THEMES } from '@/theme/cover-styles';
import { Logo } from '../ui/Logo';
import { CoverBackground } from './CoverBackground';
import { CoverFrame } from './CoverFrame';

/** A small cover without words, 48 by 60. */
export function CoverThumbnail({
  coverStyle,
}: {
  coverStyle: CoverStyle;
}): ReactNode {
  const { accentColor } = COVER_THEMES[coverStyle];
  return (
    <View className="h-[60px] w-12 overflow-hidden rounded-lg p-[3px]">
      <CoverBackground coverStyle={coverStyle} />
      <CoverFrame color={accentColor} gap={1.5}>
        <Logo size={26} color={accentColor} />
      </CoverFrame>
    </View>
  );
}
