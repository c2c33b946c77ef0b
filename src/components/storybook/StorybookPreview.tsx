import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import { formatCount, formatNumber, joinDetails } from '@/domain/text';
import { useMutation } from '@/hooks/use-mutation';
import { useServices } from '@/hooks/use-services';
import type { StorybookFile } from '@/lib/storybook/write-storybook';
import { showNotice } from '@/stores/notices';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

export function StorybookPreview({
  volumes,
}: {
  volumes: StorybookFile[];
}): ReactNode {
  const [volumeIndex, setVolumeIndex] = useState(0);
  const file = volumes[volumeIndex];
  return (
    <>
      {volumes.length > 1 && (
        <View className="pb-3">
          <ChipRow label="Volume">
            {volumes.map(({ path }, index) => (
              <Chip
                key={path}
                label={`Volume ${index + 1}`}
                isSelected={index === volumeIndex}
                onPress={() => setVolumeIndex(index)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {file && <VolumePreview key={file.path} file={file} />}
    </>
  );
}

function VolumePreview({ file }: { file: StorybookFile }): ReactNode {
  const { PdfView, fileSystem, fileExporter } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [hasViewError, setHasViewError] = useState(false);
  const exportedFile = { path: file.path, mimeType: 'application/pdf' };
  const share = useMutation({
    mutationFn: () => fileExporter.shareFile(exportedFile),
  });
  const save = useMutation({
    mutationFn: () => fileExporter.saveFile(exportedFile),
    onSuccess: outcome => {
      if (outcome === 'completed') showNotice('Your storybook is saved.');
    },
  });

  return (
    <>
      <View className="flex-1 overflow-hidden border-y border-border bg-secondary">
        {hasViewError ? (
          <EmptyState
            icon={BookOpen}
            title="The pages can’t be shown here"
            message="Your storybook is ready all the same. Share or save it, and open it in another app."
          />
        ) : (
          <PdfView
            uri={fileSystem.toUri(file.path)}
            onPageChange={setPageNumber}
            onError={() => setHasViewError(true)}
          />
        )}
      </View>
      <ScreenFooter>
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {describeFile(file, pageNumber)}
        </Text>
        <View className="flex-row flex-wrap gap-3">
          <Button
            label="Save"
            icon={Download}
            variant="secondary"
            className="grow"
            isBusy={save.isPending}
            onPress={save.mutate}
          />
          <Button
            label="Share"
            icon={Share}
            className="grow"
            isBusy={share.isPending}
            onPress={share.mutate}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

function describeFile(file: StorybookFile, pageNumber: number): string {
  const { pageCount, byteCount, damagedPhotoCount } = file;
  const size = `${formatNumber(Math.ceil(byteCount / 100_000) / 10)} MB`;
  return joinDetails([
    `Page ${formatNumber(pageNumber)} of ${formatNumber(pageCount)}`,
    byteCount > MAX_EMAIL_BYTE_COUNT
      ? `${size}, too large for most email`
      : size,
    damagedPhotoCount > 0
      ? `${formatCount(damagedPhotoCount, 'damaged photo')} left blank`
      : null,
  ]);
}
