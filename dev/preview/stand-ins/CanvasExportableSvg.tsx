import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useServices } from '@/hooks/use-services';
import type { ExportableSvgProps } from '@/services/exportable-svg';
import type { AssetReader } from '@/services/file-system';
import type { Size } from '@/domain/geometry';
import { FONT_FAMILIES } from '@/theme/fonts';

export function CanvasExportableSvg({
  ref,
  imageSize,
  displayWidth,
  children,
}: ExportableSvgProps): ReactNode {
  const { assetReader, fileSystem } = useServices();
  const svgRef = useRef<SVGSVGElement>(null);
  useImperativeHandle(ref, () => ({
    async writePng(outputPath) {
      if (!svgRef.current) throw new Error('the svg element is not mounted');
      const svgText = await serializeStandalone(svgRef.current, assetReader);
      await fileSystem.writeBytes(
        outputPath,
        await renderPng(svgText, imageSize),
      );
    },
  }));
  return (
    <svg
      ref={svgRef}
      width={displayWidth}
      viewBox={`0 0 ${imageSize.width} ${imageSize.height}`}
    >
      {children}
    </svg>
  );
}

/** An SVG that is drawn as an image loads no URL, so its photos and fonts are inlined. */
async function serializeStandalone(
  source: SVGSVGElement,
  assetReader: AssetReader,
): Promise<string> {
  const svg = document.importNode(source, true);
  svg.removeAttribute('width');
  for (const image of svg.querySelectorAll('image')) {
    const response = await fetch(image.href.baseVal);
    image.setAttribute('href', await toDataUrl(await response.blob()));
  }
  const style = document.createElementNS(svg.namespaceURI, 'style');
  // As on a phone, the first letter decides a line's direction.
  style.append('text { unicode-bidi: plaintext; }');
  for (const family of Object.values(FONT_FAMILIES)) {
    if (!svg.innerHTML.includes(family)) continue;
    const bytes = await assetReader.readAsset(`fonts/${family}.ttf`);
    const url = await toDataUrl(new Blob([new Uint8Array(bytes)]));
    style.append(`@font-face { font-family: '${family}'; src: url(${url}); }`);
  }
  svg.prepend(style);
  return new XMLSerializer().serializeToString(svg);
}

async function renderPng(
  svgText: string,
  { width, height }: Size,
): Promise<Uint8Array> {
  const image = new Image();
  const url = URL.createObjectURL(
    new Blob([svgText], { type: 'image/svg+xml' }),
  );
  const canvas = new OffscreenCanvas(width, height);
  try {
    image.src = url;
    await image.decode();
    canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
    const png = await canvas.convertToBlob();
    return new Uint8Array(await png.arrayBuffer());
  } finally {
    // A video exports hundreds of images, which would otherwise wait for garbage collection.
    URL.revokeObjectURL(url);
    image.removeAttribute('src');
    canvas.width = 0;
  }
}

async function toDataUrl(blob: Blob): Promise<string> {
  const reader = new FileReader();
  await new Promise(resolve => {
    reader.onloadend = resolve;
    reader.readAsDataURL(blob);
  });
  if (typeof reader.result === 'string') return reader.result;
  throw new Error('readAsDataURL failed', { cause: reader.error });
}
