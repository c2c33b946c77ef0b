import { SHARE_CARD_SIZE } from '@/domain/share-card';
import type { SvgExporter } from '@/services/exportable-svg';
import type { AppServices } from '../app-services';
import { createWorkDirectory, toFileName } from '../files/export-files';

const JPEG_QUALITY = 0.95;

/** Renders the card, opens the share sheet with it, and leaves no file behind. */
export async function exportShareCard(
  services: Pick<AppServices, 'fileExporter' | 'fileSystem' | 'imageProcessor'>,
  exporter: SvgExporter,
  title: string,
): Promise<void> {
  const { fileExporter, fileSystem, imageProcessor } = services;
  const directory = await createWorkDirectory(fileSystem);
  try {
    const sourcePath = `${directory}/card.png`;
    const outputPath = `${directory}/${toFileName(title, 'jpg')}`;
    await exporter.writePng(sourcePath);
    // Re-encoding drops the metadata that the platform writes, and most of the bytes.
    await imageProcessor.resizeImage({
      sourcePath,
      outputPath,
      maxEdge: SHARE_CARD_SIZE.height,
      quality: JPEG_QUALITY,
    });
    await fileExporter.shareFile({ path: outputPath, mimeType: 'image/jpeg' });
  } finally {
    await fileSystem.deletePath(directory);
  }
}
