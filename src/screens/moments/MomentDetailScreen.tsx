import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LoadingScreen } from '@/components/app/LoadingScreen';
import {
  DetailToolbar,
  TOOLBAR_HEIGHT,
} from '@/components/moment-detail/DetailToolbar';
import { MomentBody } from '@/components/moment-detail/MomentBody';
import { MomentNotFound } from '@/components/moment-detail/MomentNotFound';
import { PhotoCarousel } from '@/components/moment-detail/PhotoCarousel';
import { SharingButtons } from '@/components/moment-detail/SharingButtons';
import { ScreenFooter } from '@/components/ui/Screen';
import type { MomentDetails } from '@/domain/moment';
import { getAspectRatio } from '@/domain/photo-image';
import { useMoment } from '@/hooks/moments/use-moment';
import { useNarrations } from '@/hooks/narrations/use-narrations';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { StackScreenProps } from '@/navigation/routes';

/** The fraction of the window's height that the photos take, by the shape of the first. */
const PHOTO_HEIGHT_RATIOS = { landscape: 0.44, portrait: 0.56 };
const MIN_PHOTO_HEIGHT = 240;

export function MomentDetailScreen({
  route,
}: StackScreenProps<'MomentDetail'>): ReactNode {
  const moment = useMoment(route.params.momentId);
  if (moment === null) return <MomentNotFound />;
  return moment ? <MomentDetail moment={moment} /> : <LoadingScreen />;
}

function MomentDetail({ moment }: { moment: MomentDetails }): ReactNode {
  const photoHeight = usePhotoHeight(moment);
  const { top, left, right } = useSafeAreaInsets();
  const toolbarBottom = top + TOOLBAR_HEIGHT;
  const [isScrolledPastPhoto, setIsScrolledPastPhoto] = useState(false);
  const [pageIndex, setPageIndex] = useState(0);
  const photoIndex = Math.min(pageIndex, moment.photos.length - 1);
  const hasPhotos = moment.photos.length > 0;
  const narrations = useNarrations(moment.id);
  const isUntold = narrations?.length === 0 && moment.text.trim() === '';
  // In a short window the buttons scroll with the story, which needs the space.
  const hasFooter = !useIsShortWindow();
  const bottomClearance = useBottomClearance();
  const sharingButtons = (
    <SharingButtons moment={moment} isPrimary={!isUntold} />
  );

  return (
    <View className="flex-1 bg-background">
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: hasFooter ? 16 : bottomClearance,
        }}
        scrollEventThrottle={32}
        onScroll={event =>
          setIsScrolledPastPhoto(
            event.nativeEvent.contentOffset.y >
              photoHeight - toolbarBottom - 24,
          )
        }
      >
        {hasPhotos ? (
          <PhotoCarousel
            moment={moment}
            height={photoHeight}
            currentIndex={photoIndex}
            onIndexChange={setPageIndex}
          />
        ) : (
          <View style={{ height: toolbarBottom + 16 }} />
        )}
        <View
          className="-mt-6 grow rounded-t-[26px] bg-background pt-5"
          style={{ paddingLeft: left, paddingRight: right }}
        >
          <MomentBody
            moment={moment}
            caption={moment.photos[photoIndex]?.caption}
            narrations={narrations}
            isUntold={isUntold}
          >
            {!hasFooter && sharingButtons}
          </MomentBody>
        </View>
      </ScrollView>
      {hasFooter && <ScreenFooter>{sharingButtons}</ScreenFooter>}
      <DetailToolbar
        moment={moment}
        isOverPhoto={hasPhotos && !isScrolledPastPhoto}
      />
    </View>
  );
}

function usePhotoHeight({ photos: [firstPhoto] }: MomentDetails): number {
  const isPortrait = firstPhoto && getAspectRatio(firstPhoto) < 1;
  const heightRatio =
    PHOTO_HEIGHT_RATIOS[isPortrait ? 'portrait' : 'landscape'];
  return Math.max(MIN_PHOTO_HEIGHT, useWindowDimensions().height * heightRatio);
}
