import { quantizeVector, scanEmbeddings } from '@/domain/search/similarity';

const QUERY_VECTOR = Float32Array.of(0.6, 0, 0.8);

describe('scanEmbeddings', () => {
  it('scores each embedding by its cosine', () => {
    const angles = [0, 0.3, 0.6];
    const embeddings = angles.map(angle => ({
      momentId: `moment-${angle}`,
      vectors: [
        quantizeVector(
          Float32Array.of(
            0.6 * Math.cos(angle),
            Math.sin(angle),
            0.8 * Math.cos(angle),
          ),
        ),
      ],
    }));

    expect(scanEmbeddings(embeddings, QUERY_VECTOR)).toEqual(
      angles.map(angle => ({
        momentId: `moment-${angle}`,
        similarity: expect.closeTo(Math.cos(angle), 2),
        passageIndex: 0,
      })),
    );
  });

  it('leaves out an embedding below the minimum similarity', () => {
    const embeddings = [
      {
        momentId: 'unrelated',
        vectors: [quantizeVector(Float32Array.of(0, 1, 0))],
      },
    ];

    expect(scanEmbeddings(embeddings, QUERY_VECTOR)).toEqual([]);
  });
});
