import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';
import { useBottomInset } from '@/hooks/use-bottom-clearance';
import { useRevealFocusedInput } from '@/hooks/use-reveal-focused-input';
import { mergeClassNames } from './class-names';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './sheet-context';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, and not when `isOpen` closes it. */
  onClose: () => void;
  title?: string;
  /** False for a sheet with a cancel button of its own. Needs `title`. */
  hasCloseButton?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet as high as its content. The content renders in a portal at the
 * app's root, so it does not see the contexts of the screen around it.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // Each opening mounts a new modal: one that is dismissed before it has opened
  // never opens again (gorhom/react-native-bottom-sheet#2762).
  return isOpen && <PresentedSheet {...props} />;
}

/** Unmounting dismisses it. The portal keeps its content until it has slid away. */
function PresentedSheet({
  onClose,
  title,
  hasCloseButton = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const topInset = useSafeAreaInsets().top + 8;
  const availableHeight = useSafeAreaFrame().height - topInset;
  const bottomInset = useBottomInset();
  const { scrollViewRef, contentRef } = useRevealFocusedInput();
  useAndroidBackButton(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={topInset}
      // When the window resizes, the library does not move a sheet whose new position is 0.
      maxDynamicContentSize={availableHeight - 1}
      keyboardBlurBehavior="restore"
      // An accessible sheet is one element to VoiceOver, which hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
      >
        <IsInSheetContext value>
          <View
            ref={contentRef}
            role="dialog"
            aria-modal
            aria-label={title ?? 'Sheet'}
            onAccessibilityEscape={onClose}
            // A closing sheet swallows touches, such as the second of a double tap.
            onStartShouldSetResponderCapture={() => !isPresentedRef.current}
            className="w-full max-w-content gap-4 self-center px-5 pt-2"
            style={{ paddingBottom: Math.max(bottomInset, 20) }}
          >
            {title !== undefined && (
              <SheetHeader
                title={title}
                onClose={hasCloseButton ? onClose : undefined}
              />
            )}
            {children}
          </View>
        </IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: (() => void) | undefined;
}): ReactNode {
  return (
    <View className={mergeClassNames(onClose && 'px-9')}>
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={1.5}
        className="text-center text-[22px] leading-[28px]"
      >
        {title}
      </Text>
      {onClose && (
        <IconButton
          icon={X}
          label="Close"
          variant="plain"
          className="absolute -right-2 -top-2"
          onPress={onClose}
        />
      )}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel="Close"
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={style}
      className="rounded-t-[26px] bg-background dark:border-t dark:border-border"
    />
  );
}

function Handle(): ReactNode {
  return (
    <View className="my-2.5 h-[5px] w-9 self-center rounded-full bg-control" />
  );
}
