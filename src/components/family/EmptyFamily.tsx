import { useNavigation } from '@react-navigation/native';
import Network from 'lucide-react-native/icons/network';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';

const SELF_CHOICES = [
  {
    label: 'Add yourself',
    compactLabel: 'Add yourself',
    variant: 'primary',
    isOwnLife: true,
  },
  {
    label: 'This is someone else’s story',
    compactLabel: 'It’s someone else’s',
    variant: 'secondary',
    isOwnLife: false,
  },
] as const;

export function EmptyFamily({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenBody header={header}>
      <EmptyState
        icon={Network}
        title="Your tree starts with you"
        message="Then add your parents, partners and children, up to seven generations."
      >
        <AddSelfButtons />
        <Button
          label="Import a tree"
          variant="text"
          onPress={() => navigation.navigate('GedcomImport')}
        />
      </EmptyState>
    </ScreenBody>
  );
}

/** For a story that has people, none of whom is the storyteller. */
export function MissingSelfCallout(): ReactNode {
  return (
    <View className="px-5 pb-2">
      <Callout
        icon={UserRound}
        message="Whose story is this? The tree is drawn around them."
      >
        <AddSelfButtons isCompact />
      </Callout>
    </View>
  );
}

function AddSelfButtons({
  isCompact = false,
}: {
  isCompact?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  return SELF_CHOICES.map(({ label, compactLabel, variant, isOwnLife }) => (
    <Button
      key={label}
      label={isCompact ? compactLabel : label}
      variant={isCompact ? 'text' : variant}
      size={isCompact ? 'compact' : 'regular'}
      onPress={() =>
        navigation.navigate('PersonEditor', { mode: 'self', isOwnLife })
      }
    />
  ));
}
