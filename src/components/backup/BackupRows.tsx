import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useLastBackupText } from '@/hooks/backup/use-create-backup';
import { ListRow } from '../ui/ListRow';

export function BackupRows(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title="Back up to a file"
        subtitle={useLastBackupText()}
        icon={Archive}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title="Restore from backup file"
        icon={ArchiveRestore}
        onPress={() => navigation.navigate('Restore')}
      />
    </>
  );
}
