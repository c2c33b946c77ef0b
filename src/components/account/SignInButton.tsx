import type { ReactNode } from 'react';
import type { SignInProvider } from '@/services/authenticator';
import { AppleSignInButton } from './AppleSignInButton';
import { GoogleSignInButton } from './GoogleSignInButton';

const BUTTONS = { Apple: AppleSignInButton, Google: GoogleSignInButton };
const HEIGHTS = { regular: 54, compact: 44 };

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
  return <ProviderButton height={HEIGHTS[size]} {...props} />;
}
