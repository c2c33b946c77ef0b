import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { IconButton } from './IconButton';
import { MenuSheet } from './MenuSheet';

/** The "More" button of a tab's header, with the menu that it opens. */
export function MoreMenu(
  menuProps: Pick<ComponentProps<typeof MenuSheet>, 'title' | 'items'>,
): ReactNode {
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
        {...menuProps}
      />
    </>
  );
}
