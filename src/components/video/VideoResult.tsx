import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { joinDetails } from '@/domain/text';
import {
  formatMediaCounts,
  formatVideoLength,
} from '@/domain/video/video-format';
import type { VideoFile } from '@/lib/video/make-video';
import { Callout } from '../ui/Callout';
import { ExportButtons } from '../ui/ExportButtons';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';
import { VideoPoster } from './VideoPoster';

interface VideoResultProps {
  file: VideoFile;
  onExported: () => void;
}

export function VideoResult({ file, onExported }: VideoResultProps): ReactNode {
  const damagedMedia = formatMediaCounts(file.damagedCounts);

  return (
    <>
      <ScreenBody>
        <View className="grow justify-center gap-5">
          <VideoPoster source={file.source} shape={file.shape} />
          <View className="gap-2">
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={1.6}
              className="text-center"
            >
              Your video is ready
            </Text>
            <Text className="text-center text-muted-foreground">
              {joinDetails([
                formatVideoLength(file.durationMs),
                formatByteCount(file.byteCount),
              ])}
            </Text>
          </View>
          {damagedMedia !== '' && (
            <Callout
              isWarning
              icon={CircleAlert}
              message={`${damagedMedia} couldn’t be read, and had to be left out.`}
            />
          )}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <ExportButtons
          file={{ path: file.path, mimeType: 'video/mp4' }}
          savedNotice="Your video is saved."
          onExported={onExported}
        />
      </ScreenFooter>
    </>
  );
}
