import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactNode } from 'react';
import { useExportGedcom } from '@/hooks/gedcom/use-gedcom';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function FamilyMenu({
  selfId,
  hasPeople,
}: {
  selfId: string | undefined;
  hasPeople: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const exportGedcom = useExportGedcom();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={[
          selfId !== undefined && {
            title: 'Edit your own details',
            icon: UserRound,
            onPress: () =>
              navigation.navigate('PersonEditor', {
                mode: 'edit',
                personId: selfId,
              }),
          },
          {
            title: 'Add someone, and link them later',
            icon: UserRoundPlus,
            onPress: () =>
              navigation.navigate('PersonEditor', { mode: 'unconnected' }),
          },
          {
            title: 'Import a tree',
            icon: FileDown,
            onPress: () => navigation.navigate('GedcomImport'),
          },
          hasPeople && {
            title: 'Export the tree',
            icon: FileUp,
            onPress: exportGedcom,
          },
        ]}
      />
    </>
  );
}
