import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DevicePhoto } from '@/domain/photo';
import { getAspectRatio } from '@/domain/photo-image';
import { mergeClassNames } from '../ui/class-names';
import { PhotoImage } from '../photos/PhotoImage';

/** The first photo is the largest, with up to three more beside it. */
export function PhotoMosaic({ photos }: { photos: DevicePhoto[] }): ReactNode {
  const [first, second, ...rest] = photos;
  if (!first) return null;
  const isLonePortrait = !second && getAspectRatio(first) < 1;

  return (
    <View
      className={mergeClassNames(
        'w-full flex-row gap-0.5',
        isLonePortrait ? 'aspect-[4/3]' : 'aspect-[2/1]',
      )}
    >
      <PhotoImage
        photo={first}
        size="thumbnail"
        className={rest.length === 1 ? 'flex-[2]' : 'flex-1'}
      />
      {second && (
        <View className="flex-1 gap-0.5">
          <PhotoImage
            photo={second}
            size="thumbnail"
            isCompact
            className="flex-1"
          />
          {rest.length > 0 && (
            <View className="flex-1 flex-row gap-0.5">
              {rest.slice(0, 2).map(photo => (
                <PhotoImage
                  key={photo.id}
                  photo={photo}
                  size="thumbnail"
                  isCompact
                  className="flex-1"
                />
              ))}
            </View>
          )}
        </View>
      )}
    </View>
  );
}
