import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { ACCOUNT, signIn, signOut } from '@/lib/account/account';
import { confirmAction } from '@/stores/confirmation-store';
import { ListRow, ListRowLayout } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { SignInButton } from './SignInButton';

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

  if (account) {
    return (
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
    );
  }
  return (
    <ListRowLayout>
      <View className="flex-1 gap-2 pb-3 pt-4">
        <SignInButton
          provider={provider}
          size="compact"
          isDisabled={signInMutation.isPending}
          onPress={signInMutation.mutate}
        />
        <Text variant="secondary" className="text-center">
          Optional. It only fills in your name.
        </Text>
      </View>
    </ListRowLayout>
  );
}
