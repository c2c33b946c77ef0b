import FolderOpen from 'lucide-react-native/icons/folder-open';
import Music from 'lucide-react-native/icons/music';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState, type ReactNode } from 'react';
import { useMusicChoice } from '@/hooks/present/use-music';
import { ListRow } from '../../ui/ListRow';
import { MenuSheet } from '../../ui/MenuSheet';

export function MusicRow(): ReactNode {
  const { title, isCopying, chooseFile, removeMusic } = useMusicChoice();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openChoices =
    title === undefined ? chooseFile : () => setIsMenuOpen(true);
  return (
    <>
      <ListRow
        icon={Music}
        title="Music"
        value={isCopying ? 'Adding…' : (title ?? 'None')}
        onPress={isCopying ? undefined : openChoices}
      />
      <MenuSheet
        title="Music"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            title: 'Choose other music',
            icon: FolderOpen,
            onPress: chooseFile,
          },
          { title: 'No music', icon: VolumeX, onPress: removeMusic },
        ]}
      />
    </>
  );
}
