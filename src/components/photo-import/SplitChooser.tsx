import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
// Inside a sheet, only this library's list scrolls horizontally on Android.
import { FlatList } from 'react-native-gesture-handler';
import { formatPartialDate } from '@/domain/dates';
import { getTakenDate } from '@/domain/photo-dates/photo-date';
import type { CandidatePhoto } from '@/domain/photo-import/proposal';
import { Text } from '../ui/Text';
import { CandidateImage } from './CandidateImage';

interface SplitChooserProps {
  photos: CandidatePhoto[];
  onSelect: (index: number) => void;
}

export function SplitChooser({
  photos,
  onSelect,
}: SplitChooserProps): ReactNode {
  return (
    <View className="gap-4 pb-2">
      <Text className="text-center text-muted-foreground">
        Tap the photo that begins the second moment.
      </Text>
      <FlatList
        horizontal
        data={photos}
        showsHorizontalScrollIndicator={false}
        renderItem={({ item, index }) => {
          const date = getTakenDate(item);
          return (
            <Pressable
              role="button"
              aria-label={`Begin the second moment with photo ${index + 1}`}
              disabled={index === 0}
              onPress={() => onSelect(index)}
              className="mr-2 w-[100px] gap-1 active:opacity-70"
            >
              <View className={index === 0 ? 'opacity-40' : undefined}>
                <CandidateImage photo={item} />
              </View>
              <Text variant="secondary" className="text-center">
                {date ? formatPartialDate(date) : 'No date'}
              </Text>
            </Pressable>
          );
        }}
      />
    </View>
  );
}
