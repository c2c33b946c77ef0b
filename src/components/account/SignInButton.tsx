import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SignInProvider } from '@/services/authenticator';
import { AppleSignInButton } from './AppleSignInButton';
import { GoogleSignInButton } from './GoogleSignInButton';

const BUTTONS = { Apple: AppleSignInButton, Google: GoogleSignInButton };
const HEIGHTS = { regular: 54, compact: 44 };
/** The label grows with the height, and fits a small phone up to this one. */
const MAX_HEIGHT = 58;

interface SignInButtonProps {
  provider: SignInProvider;
  size: keyof typeof HEIGHTS;
  isDisabled: boolean;
  onPress: () => void;
}

/** Each provider requires a button in its own design. */
export function SignInButton({
  provider,
  size,
  ...props
}: SignInButtonProps): ReactNode {
  const ProviderButton = BUTTONS[provider];
  const { fontScale } = useWindowDimensions();
  const height = clamp(HEIGHTS[size] * fontScale, HEIGHTS[size], MAX_HEIGHT);
  return <ProviderButton height={height} {...props} />;
}
