import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PhotoChoice } from '@/lib/storybook/photo-choices';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { BookThumbnail } from './BookThumbnail';

/** A sheet does not recycle its content, and a story can hold thousands of photos. */
const PAGE_SIZE = 60;

interface PhotoChoiceGridProps {
  choice: PhotoChoice;
  onSelect: (photoId: string) => void;
}

export function PhotoChoiceGrid({
  choice: { photo: selectedPhoto, candidates },
  onSelect,
}: PhotoChoiceGridProps): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Photos"
        className="-m-1 flex-row flex-wrap"
      >
        {candidates.slice(0, shownCount).map((photo, index) => (
          <Pressable
            key={photo.id}
            role="radio"
            aria-label={photo.caption || `Photo ${index + 1}`}
            aria-checked={photo.id === selectedPhoto?.id}
            onPress={() => onSelect(photo.id)}
            className="w-1/3 p-1 active:opacity-70"
          >
            <BookThumbnail
              photo={photo}
              className="aspect-square w-full rounded-xl"
            />
            {photo.id === selectedPhoto?.id && (
              <View className="absolute right-2.5 top-2.5">
                <CheckMark isChecked />
              </View>
            )}
          </Pressable>
        ))}
      </View>
      {shownCount < candidates.length && (
        <Button
          label="Show more photos"
          variant="secondary"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
