import type { Embedder } from '@/services/search';

/** Embeds a text as the unit vector at the angle of the first known word that it holds. */
export class FakeEmbedder implements Embedder {
  readonly embeddedTexts: string[] = [];

  constructor(
    private readonly degreesByWord: Record<string, number>,
    readonly modelVersion = 'fake-1',
  ) {}

  async embedText(text: string) {
    this.embeddedTexts.push(text);
    const entry = Object.entries(this.degreesByWord).find(([word]) =>
      text.includes(word),
    );
    if (!entry) return null;
    const radians = (entry[1] * Math.PI) / 180;
    return Float32Array.of(Math.cos(radians), Math.sin(radians));
  }
}
