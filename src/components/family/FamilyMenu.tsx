import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { formatPossessive, type SubjectName } from '@/domain/family/subject';
import { useExportGedcom } from '@/hooks/gedcom/use-gedcom';
import { MoreMenu } from '../ui/MoreMenu';

export function FamilyMenu({
  selfId,
  subjectName,
  hasPeople,
}: {
  selfId: string | undefined;
  subjectName: SubjectName;
  hasPeople: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const exportGedcom = useExportGedcom();

  return (
    <MoreMenu
      title={upperFirst(`${formatPossessive(subjectName)} family`)}
      items={[
        selfId !== undefined && {
          title:
            subjectName === null
              ? 'Edit your own details'
              : `Edit ${subjectName}’s details`,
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
  );
}
