import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { MenuSheet, type MenuContent } from './MenuSheet';

/** The "More" button of a tab's header, with the menu that it opens. */
export function MoreMenu(
  menuProps: MenuContent & { title: string },
): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon={LayoutGrid}
        label="More"
        variant="outline"
        size="compact"
        className="gap-1.5 px-3"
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
