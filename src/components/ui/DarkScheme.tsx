import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ForcedSchemeContext } from '@/hooks/use-theme';
import { toColorVariables } from '@/theme/color-variables';
import { THEME_COLORS } from '@/theme/colors';

const DARK_VARIABLES = vars(toColorVariables(THEME_COLORS.dark));

/**
 * Gives a screen the dark tokens in either system scheme, for work on a photo.
 * `dark:` classes and sheets still follow the system.
 */
export function DarkScheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <ForcedSchemeContext value="dark">
      <View className="flex-1" style={DARK_VARIABLES}>
        {children}
      </View>
    </ForcedSchemeContext>
  );
}
