import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import type { MomentDetails } from '@/domain/moment';
import type { Photo } from '@/domain/photo';
import { useToggleSlideshowPhoto } from '@/hooks/photos/use-toggle-slideshow-photo';
import { OverlayLabel } from '../photos/OverlayLabel';
import { PhotoImage } from '../photos/PhotoImage';
import { TopScrim } from './TopScrim';

export function PhotoCarousel({
  moment,
  height,
  currentIndex,
  onIndexChange,
}: {
  moment: MomentDetails;
  height: number;
  currentIndex: number;
  onIndexChange: (index: number) => void;
}): ReactNode {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { photos } = moment;
  const currentPhoto = photos[currentIndex];

  return (
    <View style={{ height }}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, photoIndex) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={`Open photo ${photoIndex + 1} of ${photos.length}`}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                momentId: moment.id,
                photoIndex,
              })
            }
            style={{ width, height }}
          >
            <PhotoImage photo={photo} size="full" className="flex-1" />
          </Pressable>
        ))}
      </ScrollView>
      <TopScrim />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 bottom-8 flex-row items-center"
      >
        {photos.length > 1 && (
          <OverlayLabel text={`${currentIndex + 1} of ${photos.length}`} />
        )}
        {currentPhoto && <SlideshowToggle photo={currentPhoto} />}
      </View>
    </View>
  );
}

function SlideshowToggle({ photo }: { photo: Photo }): ReactNode {
  const isIncluded = !photo.excludeFromPresent;
  const togglePhoto = useToggleSlideshowPhoto(photo);
  return (
    <Pressable
      role="switch"
      aria-label="Show this photo in slideshows"
      aria-checked={isIncluded}
      onPress={() => togglePhoto()}
      className="ml-auto min-h-11 justify-center active:opacity-60"
    >
      <OverlayLabel
        icon={isIncluded ? Eye : EyeOff}
        text={isIncluded ? 'In slideshows' : 'Not in slideshows'}
      />
    </Pressable>
  );
}
