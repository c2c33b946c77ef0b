import type {
  Account,
  Authenticator,
  SignInProvider,
} from '@/services/authenticator';

export class FakeAuthenticator implements Authenticator {
  provider: SignInProvider | null = 'Apple';
  /** The outcome of the next sign-in. Null means that the user cancels. */
  signInResult: Account | Error | null = { name: 'Margaret Hale' };

  async signIn() {
    if (this.signInResult instanceof Error) throw this.signInResult;
    return this.signInResult;
  }

  async signOut() {}
}
