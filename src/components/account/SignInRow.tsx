import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSignIn, useSignOut } from '@/hooks/account/use-account';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-setting';
import { ACCOUNT } from '@/lib/account/account';
import { ListRow, ListRowLayout } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { SignInButton } from './SignInButton';

export function SignInRow(): ReactNode {
  const { provider } = useServices().authenticator;
  const account = useSetting(ACCOUNT);
  const signInMutation = useSignIn();
  const signOut = useSignOut();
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
        onPress={signOut}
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
