import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useScheme } from '@/hooks/use-theme';
import { GOOGLE_BUTTON_THEME } from '@/theme/google-button-theme';
import { Text } from '../ui/Text';
import { BrandedButton, type ProviderButtonProps } from './BrandedButton';
// Google's trademark, rasterized from @ridemountainpig/svgl-react (MIT).
import logo from './images/google-logo.png';

// The bundled font holds only these characters: see tools/fonts/build.ts.
const LABEL = 'Sign in with Google';

/** Google's verification checks the label, logo, colors and proportions against its branding guidelines. */
export function GoogleSignInButton(props: ProviderButtonProps): ReactNode {
  const { height } = props;
  const { colors, fontFamily, sizes } = GOOGLE_BUTTON_THEME;
  const { fill, stroke, label } = colors[useScheme()];
  const scale = height / sizes.height;

  return (
    <BrandedButton
      {...props}
      label={LABEL}
      style={{
        borderWidth: 1,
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
    </BrandedButton>
  );
}
