declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    characters: string,
    options: { noLayoutClosure: boolean; targetFormat: 'sfnt' },
  ): Promise<Buffer>;
}
