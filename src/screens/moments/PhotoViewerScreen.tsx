import { clamp } from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayLabel } from '@/components/photos/OverlayLabel';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { IconButton } from '@/components/ui/IconButton';
import { useMoment } from '@/hooks/moments/use-moment';
import type { StackScreenProps } from '@/navigation/routes';

export function PhotoViewerScreen({
  route,
  navigation,
}: StackScreenProps<'PhotoViewer'>): ReactNode {
  const moment = useMoment(route.params.momentId);
  const photos = moment?.photos ?? [];
  const [index, setIndex] = useState(route.params.photoIndex);
  const insets = useSafeAreaInsets();
  const lastIndex = photos.length - 1;
  const photo = photos[index];
  const stepPhoto = (step: number): void =>
    setIndex(clamp(index + step, 0, lastIndex));

  return (
    <View className="flex-1 bg-overlay">
      {photo && (
        <ZoomablePhoto key={photo.id} photo={photo} onSwipe={stepPhoto} />
      )}
      <View
        pointerEvents="box-none"
        className="absolute flex-row items-center gap-3"
        style={{
          top: insets.top + 8,
          left: insets.left + 16,
          right: insets.right + 72,
        }}
      >
        <IconButton
          icon={X}
          label="Close"
          variant="overlay"
          onPress={() => navigation.goBack()}
        />
        <View pointerEvents="none" className="flex-1 items-center">
          {moment && <OverlayLabel text={moment.title} />}
        </View>
      </View>
      {photos.length > 1 && (
        <View
          className="absolute flex-row items-center gap-3 self-center"
          style={{ bottom: insets.bottom + 16 }}
        >
          <IconButton
            icon={ChevronLeft}
            label="Previous photo"
            variant="overlay"
            isDisabled={index === 0}
            onPress={() => stepPhoto(-1)}
          />
          <OverlayLabel text={`${index + 1} of ${photos.length}`} />
          <IconButton
            icon={ChevronRight}
            label="Next photo"
            variant="overlay"
            isDisabled={index === lastIndex}
            onPress={() => stepPhoto(1)}
          />
        </View>
      )}
    </View>
  );
}
