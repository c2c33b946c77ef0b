import type { FamilyNode, RelationLink } from '../../family/graph';
import { createStandInLink } from '../../family/stand-ins';
import type { ImportMatching } from './match-people';

interface Translation {
  /** The file's people who are not in the story. */
  newNodes: FamilyNode[];
  /** The file's links, with the story's id for each person who is already in it. */
  links: RelationLink[];
}

export function translateLinks({
  fileFamily,
  matches,
  standIns,
}: ImportMatching): Translation {
  const { graph, relations } = fileFamily;
  const matchedStoryNodes = new Set(matches.values());

  /** A file's "Unknown parent" is whoever the story has as that parent. */
  function listStoryNodes(node: FamilyNode): FamilyNode[] {
    const match = matches.get(node);
    if (match) return [match];
    if (!node.person.isPlaceholder) return [];
    const parentLists = node.children.map(child =>
      (matches.get(child)?.parents ?? []).filter(
        parent => !matchedStoryNodes.has(parent),
      ),
    );
    return parentLists.find(parents => parents.length > 0) ?? [];
  }

  const storyIds = new Map<string, string[]>();
  const newNodes: FamilyNode[] = [];
  for (const node of graph.nodes) {
    const storyNodes = listStoryNodes(node);
    if (storyNodes.length === 0) newNodes.push(node);
    else
      storyIds.set(
        node.person.id,
        storyNodes.map(({ person }) => person.id),
      );
  }
  if (storyIds.size === 0) return { newNodes, links: relations };

  const translateId = (id: string): string[] => storyIds.get(id) ?? [id];
  const links = relations.flatMap(link =>
    translateId(link.fromPersonId).flatMap(fromPersonId =>
      translateId(link.toPersonId).map(toPersonId => ({
        ...link,
        fromPersonId,
        toPersonId,
      })),
    ),
  );
  const standInLinks = standIns.map(({ fileNode, storyNode }) =>
    createStandInLink(fileNode.person.id, storyNode.person.id),
  );
  return { newNodes, links: [...standInLinks, ...links] };
}
