import { listUncoveredLabels } from '@/domain/map/marker-labels';
import { getWorldSize } from '@/domain/map/projection';

const ZOOM = 3;
const MARKER_SIZE = { width: 40, height: 50 };
const LABEL = { name: 'Whitby', kind: 'town', x: 100, y: 100 } as const;

function listLabels(offset: { x: number; y: number }, column = 0) {
  const worldSize = getWorldSize(ZOOM);
  const anchor = {
    x: (LABEL.x + offset.x) / worldSize,
    y: (LABEL.y + offset.y) / worldSize,
  };
  const tile = { address: { zoom: ZOOM, column, row: 0 }, labels: [LABEL] };
  return listUncoveredLabels(tile, [{ anchor }], MARKER_SIZE);
}

it('lowers a name to the tip of a marker just south of its town', () => {
  expect(listLabels({ x: 2, y: 9 })).toEqual([{ ...LABEL, textShiftY: 10 }]);
});

it('omits a label that is too far under a marker to lower', () => {
  expect(listLabels({ x: 30, y: 30 })).toEqual([]);
});

it('omits a covered label in another copy of the world', () => {
  expect(listLabels({ x: 30, y: 30 }, 2 ** ZOOM)).toEqual([]);
});

it.each([
  ['on its dot', { x: 0, y: 0 }],
  ['above it', { x: 30, y: -10 }],
  ['beside it', { x: -40, y: 30 }],
])('keeps a label when the marker is %s', (_, offset) => {
  expect(listLabels(offset)).toEqual([{ ...LABEL, textShiftY: 0 }]);
});
