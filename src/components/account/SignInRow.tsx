import { useMutation } from '@tanstack/react-query';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { ACCOUNT, signIn, signOut } from '@/lib/account/account';
import { confirmAction } from '@/stores/confirmation-store';
import { ListRow } from '../ui/ListRow';

export function SignInRow(): ReactNode {
  const services = useServices();
  const account = useSetting(ACCOUNT);
  const signInMutation = useMutation({ mutationFn: () => signIn(services) });
  const signOutMutation = useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirmAction({
        title: 'Sign out?',
        message: 'Your stories stay on this phone and in your own cloud.',
        confirmLabel: 'Yes, sign out',
      });
      if (isConfirmed) await signOut(services);
    },
  });
  const { provider } = services.authenticator;
  if (provider === null) return null;

  return account ? (
    <ListRow
      title="Sign out"
      subtitle={
        account.name
          ? `Signed in as ${account.name}`
          : `Signed in with ${provider}`
      }
      icon={CircleUserRound}
      onPress={signOutMutation.mutate}
    />
  ) : (
    <ListRow
      title={`Sign in with ${provider}`}
      subtitle="Optional. It only fills in your name."
      icon={CircleUserRound}
      onPress={signInMutation.isPending ? undefined : signInMutation.mutate}
    />
  );
}
