import { decode } from 'blurhash';
import type { ReactNode } from 'react';

const SIZE = 16;

export function CanvasBlurhashView({
  blurhash,
}: {
  blurhash: string;
}): ReactNode {
  function drawBlurhash(canvas: HTMLCanvasElement | null): void {
    const pixels = new Uint8ClampedArray(decode(blurhash, SIZE, SIZE));
    canvas
      ?.getContext('2d')
      ?.putImageData(new ImageData(pixels, SIZE, SIZE), 0, 0);
  }
  return (
    <canvas
      ref={drawBlurhash}
      width={SIZE}
      height={SIZE}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
