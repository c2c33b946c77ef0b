import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../ui/IconButton';
import { MenuSheet } from '../ui/MenuSheet';

export function TimelineMenu(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} items={[]} />
    </>
  );
}
