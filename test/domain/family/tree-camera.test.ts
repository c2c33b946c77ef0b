import {
  getOpeningCamera,
  getVisibleBox,
  listOverflowEdges,
} from '@/domain/family/tree-camera';
import { createTreeScene } from '@/domain/family/tree-scene';
import { buildFamily } from '../../support/family-factories';

const VIEWPORT = { width: 400, height: 600 };

function openScene(lines: string[]) {
  const scene = createTreeScene(buildFamily(lines).graph, 'Me', 'whole');
  const camera = getOpeningCamera(scene, VIEWPORT, 1);
  return { scene, camera, visibleBox: getVisibleBox(camera, VIEWPORT, 0) };
}

describe('getOpeningCamera', () => {
  it('scales a small tree to the width of the viewport', () => {
    const { scene, camera } = openScene(['Mum > Me, A, B, C']);
    expect((scene.layout.width * camera.scale) / VIEWPORT.width).toBeCloseTo(
      0.94,
      2,
    );
  });

  it('does not shrink a tree to fit it', () => {
    expect(openScene(['Mum > Me, A, B, C, D']).camera.scale).toBe(1);
  });

  it('fits a tall tree in the viewport', () => {
    const { scene, visibleBox } = openScene(['A > B', 'B > Me', 'Me > C']);
    expect(listOverflowEdges(scene.bounds, visibleBox)).toEqual([]);
  });

  it('keeps a wide tree at full scale, overflowing both sides', () => {
    const { scene, camera, visibleBox } = openScene([
      'Mum > A, B, C, D, Me, E, F, G, H',
    ]);
    expect(camera).toMatchObject({ x: scene.focusPoint.x, scale: 1 });
    expect(listOverflowEdges(scene.bounds, visibleBox)).toEqual([
      'left',
      'right',
    ]);
  });

  it('cuts through no node at the top of a tall tree', () => {
    const { scene, visibleBox } = openScene([
      'A > B',
      'B > C',
      'C > Me',
      'Me > D',
      'D > E',
      'E > F',
    ]);
    const cutNodes = scene.layout.nodes.filter(
      ({ y }) => y < visibleBox.top && y + 110 > visibleBox.top,
    );
    expect(cutNodes).toEqual([]);
  });
});

describe('createTreeScene', () => {
  it('keeps a new focus at its previous position', () => {
    const { graph } = buildFamily(['Me + Tom', 'Hilda > Tom, Joyce']);
    const previous = createTreeScene(graph, 'Me', 'whole');
    const { x, y } = previous.focusPoint;
    expect(createTreeScene(graph, 'Tom', 'whole', previous).focusPoint).toEqual(
      {
        x: x + 94,
        y,
      },
    );
  });
});
