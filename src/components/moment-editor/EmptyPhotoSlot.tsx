import ImageIcon from 'lucide-react-native/icons/image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme';
import { mergeClassNames } from '../ui/class-names';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface EmptyPhotoSlotProps {
  slotNumber: number;
  /** The first empty slot, which the next photo fills. */
  isNext: boolean;
  needsPremium: boolean;
  isBusy: boolean;
  onPress: () => void;
}

export function EmptyPhotoSlot({
  slotNumber,
  isNext,
  needsPremium,
  isBusy,
  onPress,
}: EmptyPhotoSlotProps): ReactNode {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={`Add photo ${slotNumber}${needsPremium ? ', with Premium' : ''}`}
      disabled={isBusy}
      onPress={() => onPress()}
      className="flex-1 active:opacity-60"
    >
      <View
        className={mergeClassNames(
          'aspect-square w-full items-center justify-center rounded-field',
          isNext
            ? 'border-[1.5px] border-dashed border-primary'
            : 'bg-secondary',
        )}
      >
        {isNext && isBusy ? (
          <ActivityIndicator
            aria-label="Adding the photo"
            color={colors.primary}
          />
        ) : (
          <Icon
            icon={isNext ? ImagePlus : ImageIcon}
            size={24}
            color={isNext ? 'primary' : 'control'}
          />
        )}
        {isNext && !isBusy && (
          <Text
            maxFontSizeMultiplier={1.2}
            className="px-1 pt-0.5 font-sans-medium text-center text-[12px] leading-[14px] text-primary"
          >
            {slotNumber === 1 ? 'Add photo' : 'Add'}
          </Text>
        )}
        {needsPremium && (
          <View className="absolute -right-1 -top-1 rounded-full bg-premium p-1">
            <Icon icon={Sparkles} size={12} color="premiumForeground" />
          </View>
        )}
      </View>
    </Pressable>
  );
}
