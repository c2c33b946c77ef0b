import type { UseMutationResult } from '@tanstack/react-query';
import { signIn, signOut } from '@/lib/account/account';
import { confirmAction } from '@/stores/confirmation-store';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

/** `onSignedIn` is not called when the user cancels. */
export function useSignIn(
  onSignedIn?: () => void,
): UseMutationResult<boolean, Error, void> {
  const services = useServices();
  return useMutation({
    mutationFn: () => signIn(services),
    onSuccess: isSignedIn => {
      if (isSignedIn) onSignedIn?.();
    },
  });
}

/** Asks first. */
export function useSignOut(): () => void {
  const services = useServices();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Sign out?',
        message: 'Your stories stay on this phone and in your own cloud.',
        confirmLabel: 'Yes, sign out',
      });
      if (isConfirmed) await signOut(services);
    },
  }).mutate;
}
