import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useThemeColors } from '@/hooks/use-theme';
import type { ColorToken } from '@/theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps): ReactNode {
  const colors = useThemeColors();
  return <Glyph aria-hidden color={colors[color]} size={size} />;
}
