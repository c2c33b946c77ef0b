import NativeSignIn from 'heartwood-native/src/NativeSignIn';
import { Platform } from 'react-native';
import { getErrorCode } from '@/domain/errors';
import type { Authenticator, SignInProvider } from '@/services/authenticator';
import { googleWebClientId } from '../../app.json';

function getProvider(): SignInProvider | null {
  if (Platform.OS === 'ios') return 'Apple';
  return googleWebClientId ? 'Google' : null;
}

export const authenticator: Authenticator = {
  provider: getProvider(),
  async signIn() {
    try {
      return { name: (await NativeSignIn.signIn(googleWebClientId)) || null };
    } catch (error) {
      if (getErrorCode(error) === 'ECANCELED') return null;
      throw error;
    }
  },
  signOut: () => NativeSignIn.signOut(),
};
