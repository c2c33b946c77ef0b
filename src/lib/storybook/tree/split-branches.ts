import { uniq } from 'es-toolkit';
import {
  buildFamilyGraph,
  type FamilyGraph,
  type FamilyNode,
} from '@/domain/family/graph';
import {
  computeTreeLayout,
  type TreeLayout,
  type TreeLayoutOptions,
} from '@/domain/family/tree-layout';
import type { Person } from '@/domain/person';
import type { Steps } from '@/domain/steps';
import {
  indexHouseholds,
  listLinks,
  listMembers,
  type Household,
} from './households';

/** A part of the family that is drawn as one tree. */
export interface Branch {
  /** The couple or person whom the branch starts from. */
  heads: Person[];
  layout: TreeLayout;
}

interface BranchRules {
  getLayoutOptions(people: Person[]): TreeLayoutOptions;
  maxWidth: number;
  getMaxHeight(isFirstBranch: boolean): number;
}

/**
 * Splits the family into branches that each fit a page, nearest to self first.
 * Each household is in exactly one branch, so every person and relation is drawn.
 */
export function* splitBranches(
  graph: FamilyGraph,
  rules: BranchRules,
): Steps<Branch[]> {
  const householdIndex = indexHouseholds(graph, members =>
    countColumns(members, rules),
  );
  const drawn = new Set<Household>();
  const listUndrawn = (node: FamilyNode): Household[] =>
    (householdIndex.get(node) ?? []).filter(household => !drawn.has(household));

  const branches: Branch[] = [];
  for (const node of sortByDistance(graph)) {
    for (const household of listUndrawn(node)) {
      if (drawn.has(household)) continue;
      const isFirstBranch = branches.length === 0;
      // Seen from a child, both parents' families are blood relatives.
      const focus =
        isFirstBranch && household.parents.includes(node)
          ? node
          : (getMiddleChild(household) ?? node);
      const households = [household];
      let layout = layoutHouseholds(households, focus, rules).layout;
      drawn.add(household);

      // The loop also visits the members that it adds.
      const members = new Set([focus, ...listMembers(household)]);
      for (const member of members) {
        for (const candidate of listUndrawn(member)) {
          const trial = layoutHouseholds(
            [...households, candidate],
            focus,
            rules,
          );
          yield;
          const fits =
            trial.layout.width <= rules.maxWidth &&
            trial.layout.height <= rules.getMaxHeight(isFirstBranch);
          if (!trial.isComplete || !fits) continue;
          layout = trial.layout;
          households.push(candidate);
          drawn.add(candidate);
          for (const relative of listMembers(candidate)) members.add(relative);
        }
      }
      branches.push({
        heads: household.parents.map(({ person }) => person),
        layout,
      });
      yield;
    }
  }
  return branches;
}

function countColumns(members: FamilyNode[], rules: BranchRules): number {
  const { nodeWidth, columnGap } = rules.getLayoutOptions(
    members.map(({ person }) => person),
  );
  return Math.floor((rules.maxWidth + columnGap) / (nodeWidth + columnGap));
}

/** The layout puts the parents above its focus, so this child centers them. */
function getMiddleChild({ children }: Household): FamilyNode | undefined {
  return children[Math.floor(children.length / 2)];
}

/** The layout leaves out a partner's own relatives, and is then not complete. */
function layoutHouseholds(
  households: Household[],
  focus: FamilyNode,
  rules: BranchRules,
): { layout: TreeLayout; isComplete: boolean } {
  const people = uniq(households.flatMap(listMembers))
    .sort((first, second) => first.index - second.index)
    .map(({ person }) => person);
  const layout = computeTreeLayout(
    buildFamilyGraph(people, households.flatMap(listLinks)),
    focus.person.id,
    rules.getLayoutOptions(people),
  );
  return { layout, isComplete: layout.nodes.length === people.length };
}

/** Orders breadth-first from self. People with no link to self follow. */
function sortByDistance({ nodes, self }: FamilyGraph): FamilyNode[] {
  const sorted = new Set<FamilyNode>();
  for (const root of self ? [self, ...nodes] : nodes) {
    if (sorted.has(root)) continue;
    const component = new Set([root]);
    for (const node of component) {
      sorted.add(node);
      for (const relative of [
        ...node.parents,
        ...node.partners,
        ...node.children,
      ]) {
        component.add(relative);
      }
    }
  }
  return [...sorted];
}
