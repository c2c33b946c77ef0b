import { useImperativeHandle, useState } from 'react';

/** The library's mock shows a sheet's content even while it is dismissed. */
export function MockBottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
