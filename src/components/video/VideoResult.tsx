import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { joinDetails } from '@/domain/text';
import {
  formatMediaCounts,
  formatVideoLength,
} from '@/domain/video/video-format';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import type { VideoFile } from '@/lib/video/make-video';
import { showNotice } from '@/stores/notices';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ScreenBody, ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';
import { VideoPoster } from './VideoPoster';

interface VideoResultProps {
  file: VideoFile;
  onExported: () => void;
}

export function VideoResult({ file, onExported }: VideoResultProps): ReactNode {
  const { fileExporter } = useServices();
  const damagedMedia = formatMediaCounts(file.damagedCounts);
  const exporting = useMutation({
    mutationFn: (method: 'saveFile' | 'shareFile') =>
      fileExporter[method]({ path: file.path, mimeType: 'video/mp4' }),
    onSuccess: (outcome, method) => {
      if (outcome === 'cancelled') return;
      onExported();
      if (method === 'saveFile') showNotice('Your video is saved.');
    },
  });
  const pendingMethod = exporting.isPending ? exporting.variables : null;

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
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Save"
            icon={Download}
            variant="secondary"
            className="grow"
            isBusy={pendingMethod === 'saveFile'}
            onPress={() => exporting.mutate('saveFile')}
          />
          <Button
            label="Share"
            icon={Share}
            className="grow"
            isBusy={pendingMethod === 'shareFile'}
            onPress={() => exporting.mutate('shareFile')}
          />
        </View>
      </ScreenFooter>
    </>
  );
}
