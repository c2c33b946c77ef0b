import { lazy, Suspense, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PdfViewProps } from '@/services/pdf-view';

// Metro does not inline a default import, which would be evaluated at start-up.
const Pdf = lazy(() => import('react-native-pdf'));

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
    <Suspense>
      <Pdf
        source={{ uri }}
        fitPolicy={FIT_WIDTH}
        spacing={12}
        onPageChanged={pageNumber => onPageChange(pageNumber)}
        onError={onError}
        style={styles.view}
      />
    </Suspense>
  );
}
