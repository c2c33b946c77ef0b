import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useScheme, useThemeColors } from '@/hooks/use-theme';
import { Text } from '../ui/Text';
import { BrandedButton, type ProviderButtonProps } from './BrandedButton';

const LABEL = 'Sign in with Apple';
const FONT_SIZE_TO_HEIGHT_RATIO = 0.43;

/** Apple's artwork for this button, through react-apple-signin-auth (MIT). Its box includes the required padding. */
const LOGO = {
  width: 24,
  height: 44,
  path: 'M12.234,16.988 C12.89,16.988 13.712,16.545 14.201,15.953 C14.645,15.417 14.968,14.669 14.968,13.921 C14.968,13.819 14.959,13.718 14.941,13.634 C14.211,13.662 13.333,14.124 12.807,14.743 C12.391,15.214 12.012,15.953 12.012,16.711 C12.012,16.822 12.031,16.933 12.04,16.969 C12.086,16.979 12.16,16.988 12.234,16.988 Z M9.924,28.166 C10.82,28.166 11.218,27.566 12.335,27.566 C13.472,27.566 13.721,28.148 14.719,28.148 C15.698,28.148 16.354,27.242 16.973,26.356 C17.666,25.339 17.952,24.342 17.971,24.295 C17.906,24.277 16.031,23.51 16.031,21.358 C16.031,19.492 17.509,18.651 17.592,18.586 C16.613,17.182 15.125,17.145 14.719,17.145 C13.619,17.145 12.723,17.81 12.16,17.81 C11.55,17.81 10.746,17.182 9.795,17.182 C7.984,17.182 6.146,18.679 6.146,21.505 C6.146,23.261 6.829,25.118 7.67,26.319 C8.391,27.335 9.019,28.166 9.924,28.166 Z',
};

/** App Review checks the label, logo, colors and proportions against Apple's Human Interface Guidelines. */
export function AppleSignInButton(props: ProviderButtonProps): ReactNode {
  const { height } = props;
  const { overlay: black, overlayForeground: white } = useThemeColors();
  const [backgroundColor, color] =
    useScheme() === 'dark' ? [white, black] : [black, white];
  const fontSize = Math.round(height * FONT_SIZE_TO_HEIGHT_RATIO);

  return (
    <BrandedButton {...props} label={LABEL} style={{ backgroundColor }}>
      <Svg
        aria-hidden
        width={(height * LOGO.width) / LOGO.height}
        height={height}
        viewBox={`0 0 ${LOGO.width} ${LOGO.height}`}
      >
        <Path d={LOGO.path} fill={color} />
      </Svg>
      <Text
        allowFontScaling={false}
        className="font-sans-medium"
        style={{ color, fontSize, lineHeight: fontSize + 6 }}
      >
        {LABEL}
      </Text>
    </BrandedButton>
  );
}
