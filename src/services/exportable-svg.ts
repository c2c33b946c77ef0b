import type { ComponentType, ReactNode, Ref } from 'react';
import type { Size } from '@/domain/geometry';

export interface SvgExporter {
  /** Writes the current drawing as a PNG of `imageSize` pixels. */
  writePng(outputPath: string): Promise<void>;
}

export interface ExportableSvgProps {
  ref: Ref<SvgExporter>;
  /** The view box, and the size of the exported image in pixels. */
  imageSize: Size;
  /** The width on screen, in points. */
  displayWidth: number;
  /** react-native-svg elements. */
  children: ReactNode;
}

export type ExportableSvg = ComponentType<ExportableSvgProps>;
