import type { ReactNode, Ref } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SHARE_CARD_SIZE } from '@/domain/share-card';
import type { ShareCard } from '@/hooks/share-card/use-share-card';
import { useServices } from '@/hooks/use-services';
import { getPhotoUri } from '@/lib/photos/photo-files';
import type { SvgExporter } from '@/services/exportable-svg';
import { ShareCardArtwork } from './ShareCardArtwork';

const MAX_WIDTH = 480;
const SCREEN_PADDING = 20;
/** The fraction of the window's height that leaves space for the choices below. */
const HEIGHT_FRACTIONS = { withPhotos: 0.4, withoutPhotos: 0.52 };

interface ShareCardPreviewProps {
  exporterRef: Ref<SvgExporter>;
  card: ShareCard;
  title: string;
  onPhotoLoad: (photoId: string) => void;
}

export function ShareCardPreview({
  exporterRef,
  card: { design, layout, photos, discardPhoto },
  title,
  onPhotoLoad,
}: ShareCardPreviewProps): ReactNode {
  const { ExportableSvg, fileSystem } = useServices();
  const window = useWindowDimensions();
  const aspectRatio = SHARE_CARD_SIZE.width / SHARE_CARD_SIZE.height;
  const heightFraction =
    HEIGHT_FRACTIONS[photos.length > 0 ? 'withPhotos' : 'withoutPhotos'];
  const displayWidth = Math.round(
    Math.min(
      MAX_WIDTH,
      window.width - 2 * SCREEN_PADDING,
      window.height * heightFraction * aspectRatio,
    ),
  );
  const { photo, coverStyle } = design;
  const photoUri = photo
    ? getPhotoUri(fileSystem, photo.id, 'full')
    : undefined;

  return (
    <View
      role="img"
      accessible
      aria-label={`Share card: ${title}`}
      className="self-center overflow-hidden rounded-xl"
    >
      {photo && (
        // An SVG image reports neither a failure nor, on Android, a load from the cache.
        <Image
          key={photo.id}
          testID="share-card-photo"
          source={{ uri: photoUri }}
          resizeMethod="none"
          onLoad={() => onPhotoLoad(photo.id)}
          onError={() => discardPhoto(photo.id)}
          style={[StyleSheet.absoluteFill, { opacity: 0 }]}
        />
      )}
      <ExportableSvg
        ref={exporterRef}
        imageSize={SHARE_CARD_SIZE}
        displayWidth={displayWidth}
      >
        <ShareCardArtwork
          coverStyle={coverStyle}
          layout={layout}
          photoUri={photoUri}
        />
      </ExportableSvg>
    </View>
  );
}
