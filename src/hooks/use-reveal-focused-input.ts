import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { isNil } from 'es-toolkit';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';

/** The space left above the input, for its label. */
const TOP_CLEARANCE = 80;

/**
 * The keyboard shortens a tall sheet, and iOS does not scroll its content.
 * This scrolls to the focused input once the keyboard is up.
 */
export function useRevealFocusedInput(): {
  scrollViewRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
} {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const content = contentRef.current;
      // Null for the keyboard of a system dialog, although its type says otherwise.
      const input = TextInput.State.currentlyFocusedInput();
      if (!content || isNil(input)) return;
      input.measureLayout(content, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - TOP_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return { scrollViewRef, contentRef };
}
