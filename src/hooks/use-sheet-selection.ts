import { useState } from 'react';

interface SheetSelection<Item> {
  /** Stays set after closing, so the sheet keeps its text while it closes. */
  item: Item | undefined;
  open: (item: Item) => void;
  sheetProps: { isOpen: boolean; onClose: () => void };
}

/** The state of a sheet that opens for one item of a list. */
export function useSheetSelection<Item>(): SheetSelection<Item> {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);
  return {
    item,
    open: selectedItem => {
      setItem(selectedItem);
      setIsOpen(true);
    },
    sheetProps: { isOpen, onClose: () => setIsOpen(false) },
  };
}
