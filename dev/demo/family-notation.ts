import type { RelationLink } from '@/domain/family/graph';
import { createParentLink, createPartnerLink } from '@/domain/family/placement';

/**
 * Parses lines such as "Ann + Bob > Cy, Di" (partners and their children) or
 * "Ann > Cy" (one parent). The links use names as ids.
 */
export function parseFamilyNotation(lines: string[]): {
  names: string[];
  links: RelationLink[];
} {
  const names = new Set<string>();
  const links: RelationLink[] = [];
  for (const line of lines) {
    const [parents = [], children = []] = line
      .split('>')
      .map(part => part.split(/[+,]/).map(name => name.trim()));
    [...parents, ...children].forEach(name => names.add(name));
    const [first, second] = parents;
    if (first && second) links.push(createPartnerLink(first, second));
    for (const parent of parents) {
      links.push(...children.map(child => createParentLink(parent, child)));
    }
  }
  return { names: [...names], links };
}
