import { getConnectorPaths } from '@/domain/family/connector-path';
import { computeLayoutOf } from './layout-checks';

describe('getConnectorPaths', () => {
  it('rounds a corner by cornerRadius', () => {
    const lines = [
      [
        { x: 0, y: 0 },
        { x: 0, y: 50 },
        { x: 50, y: 50 },
      ],
    ];
    const { solidPath } = getConnectorPaths(
      [{ lines, qualifiers: [null] }],
      10,
    );
    expect(solidPath).toBe('M0 0L0 40Q0 50 10 50L50 50');
  });

  it('yields finite numbers for a segment of zero length', () => {
    const { connectors } = computeLayoutOf(['Mum > Me']);
    expect(getConnectorPaths(connectors, 10).solidPath).toMatch(/^[MLQ\d. ]+$/);
  });

  it.each([
    ['Me + Tom', 1, 0],
    ['Me = Tom', 2, 0],
    ['Me / Tom', 0, 1],
    ['Me + Tom > Cy, ~Di', 2, 1],
  ])(
    'draws "%s" with %d solid and %d dashed lines',
    (line, solidCount, dashedCount) => {
      const paths = getConnectorPaths(computeLayoutOf([line]).connectors, 10);
      const countLines = (path: string) => path.split('M').length - 1;
      expect([paths.solidPath, paths.dashedPath].map(countLines)).toEqual([
        solidCount,
        dashedCount,
      ]);
    },
  );
});
