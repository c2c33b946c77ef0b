import Clapperboard from 'lucide-react-native/icons/clapperboard';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { joinDetails } from '@/domain/text';
import {
  estimateVideoByteCount,
  formatMediaCounts,
  formatVideoLength,
  type VideoShape,
} from '@/domain/video/video-format';
import type { VideoSource } from '@/lib/video/video-source';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChoiceRow } from '../ui/ChoiceRow';
import { FooterSummary } from '../ui/FooterSummary';
import { ListGroup } from '../ui/ListGroup';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { VideoPoster } from './VideoPoster';

const SHAPE_CHOICES = [
  {
    value: 'landscape',
    icon: Tv,
    title: 'For a television',
    subtitle: 'Wide, and good on a computer too',
  },
  {
    value: 'portrait',
    icon: Smartphone,
    title: 'For a phone',
    subtitle: 'Upright, to send in a message',
  },
] as const;

interface VideoOptionsProps {
  source: VideoSource;
  shape: VideoShape;
  onShapeChange: (shape: VideoShape) => void;
  onSubmit: () => void;
}

export function VideoOptions({
  source,
  shape,
  onShapeChange,
  onSubmit,
}: VideoOptionsProps): ReactNode {
  const missingMedia = formatMediaCounts(source.missingCounts);
  const byteCount = estimateVideoByteCount(source.durationMs);
  return (
    <>
      <ScreenBody>
        {missingMedia !== '' && (
          <Callout
            icon={CloudOff}
            title={`${missingMedia} will be left out`}
            message="A video can only hold what is on this phone. If your story is still downloading from your cloud, let it finish first."
          />
        )}
        <VideoPoster source={source} shape={shape} />
        <View role="radiogroup" aria-label="Shape">
          <ListGroup>
            {SHAPE_CHOICES.map(({ value, ...choice }) => (
              <ChoiceRow
                key={value}
                {...choice}
                isSelected={value === shape}
                onPress={() => onShapeChange(value)}
              />
            ))}
          </ListGroup>
        </View>
      </ScreenBody>
      <ScreenFooter>
        <FooterSummary>
          {joinDetails([
            formatVideoLength(source.durationMs),
            `up to about ${formatByteCount(byteCount)}`,
          ])}
        </FooterSummary>
        <Button label="Make the video" icon={Clapperboard} onPress={onSubmit} />
      </ScreenFooter>
    </>
  );
}
