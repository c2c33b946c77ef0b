import BookOpen from 'lucide-react-native/icons/book-open';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatByteCount } from '@/domain/byte-count';
import { MAX_EMAIL_BYTE_COUNT } from '@/domain/storybook';
import { formatCount, formatNumber, joinDetails } from '@/domain/text';
import { useServices } from '@/hooks/use-services';
import type { StorybookFile } from '@/lib/storybook/write-storybook';
import { EmptyState } from '../ui/EmptyState';
import { ExportButtons } from '../ui/ExportButtons';
import { FooterSummary } from '../ui/FooterSummary';
import { ScreenFooter } from '../ui/Screen';
import { Text } from '../ui/Text';

interface PdfPreviewProps {
  file: StorybookFile;
  /** Says what to do with the file. */
  hint?: string;
  /** Called when the file has been shared or saved. */
  onExported?: () => void;
  /** An action below Save and Share. */
  children?: ReactNode;
}

export function PdfPreview({
  file,
  hint,
  onExported,
  children,
}: PdfPreviewProps): ReactNode {
  const { PdfView, fileSystem } = useServices();
  const [pageNumber, setPageNumber] = useState(1);
  const [hasViewError, setHasViewError] = useState(false);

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
        <FooterSummary>{describeFile(file, pageNumber)}</FooterSummary>
        <ExportButtons
          file={{ path: file.path, mimeType: 'application/pdf' }}
          savedNotice="The file is saved."
          onExported={onExported}
        />
        {children}
      </ScreenFooter>
    </>
  );
}

function describeFile(file: StorybookFile, pageNumber: number): string {
  const { pageCount, byteCount, damagedPhotoCount } = file;
  const size = formatByteCount(byteCount);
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
