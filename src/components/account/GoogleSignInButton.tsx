import type { ReactNode } from 'react';
import { Image, Pressable } from 'react-native';
import { useScheme } from '@/hooks/use-theme';
import { GOOGLE_BUTTON_THEME } from '@/theme/google-button-theme';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';
// Google's trademark, rasterized from @ridemountainpig/svgl-react (MIT).
import logo from './images/google-logo.png';

// The bundled font holds only these characters: see tools/fonts/build.ts.
const LABEL = 'Sign in with Google';

interface GoogleSignInButtonProps {
  onPress: () => void;
  height: number;
  isDisabled: boolean;
}

/** Google's verification checks the label, logo, colors and proportions against its branding guidelines. */
export function GoogleSignInButton({
  onPress,
  height,
  isDisabled,
}: GoogleSignInButtonProps): ReactNode {
  const { colors, fontFamily, sizes } = GOOGLE_BUTTON_THEME;
  const { fill, stroke, label } = colors[useScheme()];
  const scale = height / sizes.height;

  return (
    <Pressable
      role="button"
      aria-label={LABEL}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClassNames(
        'flex-row items-center justify-center rounded-full border active:opacity-70',
        isDisabled && 'opacity-40',
      )}
      style={{
        height,
        gap: sizes.gap * scale,
        backgroundColor: fill,
        borderColor: stroke,
      }}
    >
      <Image
        aria-hidden
        source={logo}
        style={{ width: sizes.logo * scale, height: sizes.logo * scale }}
      />
      <Text
        allowFontScaling={false}
        style={{
          color: label,
          fontFamily,
          fontSize: sizes.font * scale,
          lineHeight: sizes.line * scale,
        }}
      >
        {LABEL}
      </Text>
    </Pressable>
  );
}
