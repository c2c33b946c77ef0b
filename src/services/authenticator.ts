export type SignInProvider = 'Apple' | 'Google';

export interface Account {
  /** Null when the provider withholds it. */
  name: string | null;
}

export interface Authenticator {
  /** Null in a build that has no sign-in configured. */
  provider: SignInProvider | null;
  /** Returns null when the user cancels. */
  signIn(): Promise<Account | null>;
  signOut(): Promise<void>;
}
