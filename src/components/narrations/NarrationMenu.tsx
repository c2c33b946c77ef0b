import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import History from 'lucide-react-native/icons/history';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import type { DeviceNarration } from '@/domain/narration';
import { useDeleteNarration } from '@/hooks/narrations/use-narrations';
import { useReplacedWordings } from '@/hooks/sync/use-replaced-wordings';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';
import { NarratorSheet } from './NarratorSheet';

interface NarrationMenuProps {
  narration: DeviceNarration;
  byline: string;
}

export function NarrationMenu({
  narration,
  byline,
}: NarrationMenuProps): ReactNode {
  const { id, ownerId, text } = narration;
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);
  const deleteNarration = useDeleteNarration(narration);
  const wordings = useReplacedWordings(id) ?? [];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`More: ${byline}`}
        variant="plain"
        className="-mr-2"
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={byline}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            title: text === '' ? 'Type the words' : 'Correct the words',
            icon: PenLine,
            onPress: () =>
              navigation.navigate('NarrationEditor', {
                momentId: ownerId,
                narrationId: id,
              }),
          },
          {
            title: 'Change who told it',
            icon: UserRound,
            onPress: () => setIsRenaming(true),
          },
          wordings.length > 0 && {
            title: 'Earlier versions',
            icon: History,
            onPress: () =>
              navigation.navigate('EarlierVersions', { ownerId: id }),
          },
          {
            title: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: deleteNarration,
          },
        ]}
      />
      <NarratorSheet
        narration={narration}
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}
