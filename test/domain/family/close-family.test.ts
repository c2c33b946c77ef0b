import { buildFamilyGraph } from '@/domain/family/graph';
import {
  chooseOpeningScope,
  createTreeScene,
} from '@/domain/family/tree-scene';
import { buildGeneratedFamily } from '../../../dev/demo/generated-family';
import { buildFamily } from '../../support/family-factories';

const VIEWPORT = { width: 390, height: 560 };

describe('the close-family layout', () => {
  const { graph } = buildFamily([
    'Gran > Mum, Aunt',
    'Mum > Me, Peter',
    'Me + Tom > Claire',
    'Claire > Ellie',
  ]);
  const { nodes } = createTreeScene(graph, 'Me', 'close').layout;

  it('draws only parents, siblings, partners and children', () => {
    expect(nodes.map(({ person }) => person.id).sort()).toEqual([
      'Claire',
      'Me',
      'Mum',
      'Peter',
      'Tom',
    ]);
  });

  it('counts each person’s undrawn relatives', () => {
    const counts = nodes.map(node => [
      node.person.id,
      node.hiddenRelativeCount,
    ]);
    expect(Object.fromEntries(counts)).toEqual({
      Me: 0,
      Mum: 2,
      Peter: 0,
      Tom: 0,
      Claire: 1,
    });
  });
});

describe('chooseOpeningScope', () => {
  it('chooses the whole of a small tree', () => {
    const { graph } = buildFamily(['Gran > Mum', 'Mum > Me', 'Me > Claire']);
    expect(chooseOpeningScope(graph, 'Me', VIEWPORT)).toBe('whole');
  });

  it('chooses the close family among 2,000 people', () => {
    const { people, relations } = buildGeneratedFamily({ personCount: 2000 });
    const graph = buildFamilyGraph(people, relations);
    expect(chooseOpeningScope(graph, graph.self.person.id, VIEWPORT)).toBe(
      'close',
    );
  });
});
