import type { ComponentType } from 'react';

export interface PdfViewProps {
  uri: string;
  /** `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number) => void;
  onError: (error: unknown) => void;
}

/** Fills its parent with the pages of a PDF file, which scroll vertically. */
export type PdfView = ComponentType<PdfViewProps>;
