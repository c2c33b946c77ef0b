import { fromViewportPoint } from '@/domain/map/camera';
import { toCoordinates } from '@/domain/map/projection';
import { layOutStillLabels } from '@/domain/map/still-labels';

const VIEWPORT = { width: 350, height: 150 };
const CAMERA = { x: 0.5, y: 0.3, zoom: 8 };
const PIN = { x: 160, y: 55, width: 30, height: 40 };

function buildTown(name: string, x: number, y: number, population = 5000) {
  const coordinates = toCoordinates(
    fromViewportPoint({ x, y }, CAMERA, VIEWPORT),
  );
  return { name, region: 'England', population, minZoom: 8, ...coordinates };
}

describe('layOutStillLabels', () => {
  it('flips a name that the edge would cut', () => {
    const labels = layOutStillLabels(
      [buildTown('Filey', 335, 30)],
      CAMERA,
      VIEWPORT,
      PIN,
    );

    expect(labels).toMatchObject([{ name: 'Filey', isFlipped: true }]);
  });

  it('leaves out a town under the pin', () => {
    expect(
      layOutStillLabels([buildTown('Whitby', 175, 80)], CAMERA, VIEWPORT, PIN),
    ).toEqual([]);
  });

  it('keeps the larger of two towns that collide', () => {
    const towns = [
      buildTown('Loftus', 40, 30),
      buildTown('Redcar', 45, 35, 40_000),
    ];

    expect(layOutStillLabels(towns, CAMERA, VIEWPORT, PIN)).toMatchObject([
      { name: 'Redcar' },
    ]);
  });
});
