import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { DevicePhoto } from '@/domain/photo';
import { PhotoImage } from '../photos/PhotoImage';
import { mergeClassNames } from '../ui/class-names';
import { Text } from '../ui/Text';

interface PhotoChoicesProps {
  photos: DevicePhoto[];
  /** Null for the text-only design. */
  selectedId: string | null;
  onSelect: (photoId: string | null) => void;
}

export function PhotoChoices({
  photos,
  selectedId,
  onSelect,
}: PhotoChoicesProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label="Photo"
      className="flex-row flex-wrap justify-center gap-1"
    >
      {[...photos, null].map((photo, index) => {
        const id = photo?.id ?? null;
        return (
          <Pressable
            key={id ?? 'text'}
            role="radio"
            aria-label={photo ? `Photo ${index + 1}` : 'Words only'}
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            className={mergeClassNames(
              'rounded-xl border-2 p-0.5 active:opacity-70',
              id === selectedId ? 'border-primary' : 'border-transparent',
            )}
          >
            {photo ? (
              <PhotoImage
                photo={photo}
                size="thumbnail"
                isCompact
                className="h-11 w-11 rounded-lg"
              />
            ) : (
              <View className="h-11 justify-center rounded-lg bg-secondary px-3">
                <Text
                  maxFontSizeMultiplier={1.3}
                  className="font-sans-medium text-[14px] leading-[20px]"
                >
                  Words only
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
