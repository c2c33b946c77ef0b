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
import { EmptyState } from '../ui/EmptyState';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

interface PdfPreviewProps {
  file: StorybookFile;
  /** Says what to do with the file. */
  hint?: string;
  /** Called when the file has been shared or saved. */
  onExport?: () => void;
  /** An action below Save and Share. */
  children?: ReactNode;
}

export function PdfPreview({
  file,
  hint,
  onExport,
  children,
}: PdfPreviewProps): ReactNode {
  const { PdfView, fileSystem, fileExporter } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [hasViewError, setHasViewError] = useState(false);
  const exportedFile = { path: file.path, mimeType: 'application/pdf' };
  const share = useMutation({
    mutationFn: () => fileExporter.shareFile(exportedFile),
    onSuccess: outcome => {
      if (outcome === 'completed') onExport?.();
    },
  });
  const save = useMutation({
    mutationFn: () => fileExporter.saveFile(exportedFile),
    onSuccess: outcome => {
      if (outcome !== 'completed') return;
      showNotice('The file is saved.');
      onExport?.();
    },
  });

  return (
    <>
      {hint !== undefined && (
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.3}
          className="px-5 pb-3 text-center"
        >
          {hint}
        </Text>
      )}
      <View className="flex-1 overflow-hidden border-y border-border bg-secondary">
        {hasViewError ? (
          <EmptyState
            icon={BookOpen}
            title="The pages can’t be shown here"
            message="The file is ready all the same. Share or save it, and open it in another app."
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
        {children}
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
