import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '@/services/pdf-view';

const FIT_WIDTH = 0;

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: 'transparent' },
});

export function PdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      spacing={12}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
      style={styles.view}
    />
  );
}
