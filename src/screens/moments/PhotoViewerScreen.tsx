import { clamp } from 'es-toolkit';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FlipView } from '@/components/photo-viewer/FlipView';
import { PhotoPager } from '@/components/photo-viewer/PhotoPager';
import { ViewerTools } from '@/components/photo-viewer/ViewerTools';
import { OverlayLabel } from '@/components/photos/OverlayLabel';
import { ZoomablePhoto } from '@/components/photos/ZoomablePhoto';
import { mergeClassNames } from '@/components/ui/class-names';
import { DarkScheme } from '@/components/ui/DarkScheme';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { DeviceImage } from '@/domain/photo';
import { getShownImage } from '@/domain/photo-image';
import { useMoment } from '@/hooks/moments/use-moment';
import { useTabBarBottom } from '@/hooks/use-bottom-clearance';
import { useIsLandscapePhone } from '@/hooks/use-is-landscape-phone';
import type { StackScreenProps } from '@/navigation/routes';

export function PhotoViewerScreen({
  route,
  navigation,
}: StackScreenProps<'PhotoViewer'>): ReactNode {
  const moment = useMoment(route.params.momentId);
  const photos = moment?.photos ?? [];
  const [chosenIndex, setChosenIndex] = useState(route.params.photoIndex);
  // Sync can remove photos while the viewer is open.
  const index = Math.min(chosenIndex, photos.length - 1);
  const [isBackShown, setIsBackShown] = useState(false);
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarBottom();
  const isLandscape = useIsLandscapePhone();
  const photo = photos[index];
  const shownBack = (isBackShown && photo?.back) || null;
  const image = shownBack ?? (photo && getShownImage<DeviceImage>(photo));

  function stepPhoto(step: number): void {
    setChosenIndex(clamp(index + step, 0, photos.length - 1));
    setIsBackShown(false);
  }

  return (
    <DarkScheme>
      <View
        className={mergeClassNames(
          'flex-1 gap-4 bg-overlay',
          isLandscape && 'flex-row',
        )}
        style={{ paddingTop: insets.top, paddingBottom }}
      >
        <View className="flex-1 gap-2">
          <View className="flex-1">
            <FlipView key={photo?.id} isFlipped={shownBack !== null}>
              {image && (
                <ZoomablePhoto
                  key={image.id}
                  image={image}
                  onSwipe={stepPhoto}
                />
              )}
            </FlipView>
            {photos.length > 1 && (
              <PhotoPager
                index={index}
                photoCount={photos.length}
                onStep={stepPhoto}
              />
            )}
          </View>
          {photo && photo.caption !== '' && (
            <Text
              variant="story"
              maxFontSizeMultiplier={1.3}
              className="max-w-content self-center px-5 text-center leading-[24px]"
            >
              {photo.caption}
            </Text>
          )}
        </View>
        {moment && photo && (
          <View
            className={
              isLandscape
                ? 'w-20 pt-4'
                : 'w-full max-w-[440px] flex-row self-center px-4'
            }
            style={{ marginRight: insets.right }}
          >
            <ViewerTools
              key={photo.id}
              moment={moment}
              photo={photo}
              shownBack={shownBack}
              onSideChange={setIsBackShown}
            />
          </View>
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
            {moment && (
              <OverlayLabel
                text={shownBack ? 'The back of the print' : moment.title}
              />
            )}
          </View>
        </View>
      </View>
    </DarkScheme>
  );
}
