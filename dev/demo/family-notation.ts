import type { RelationLink, RelationQualifier } from '@/domain/family/graph';
import { createParentLink, createPartnerLink } from '@/domain/family/links';

const COUPLE_QUALIFIERS: Partial<Record<string, RelationQualifier>> = {
  '=': 'married',
  '/': 'former',
};

/**
 * Parses lines such as "Ann + Bob > Cy, Di" (partners and their children) or
 * "Ann > Cy" (one parent). "=" in place of "+" is a marriage and "/" a former one,
 * and "~Cy" is adopted. The links use names as ids.
 */
export function parseFamilyNotation(lines: string[]): {
  names: string[];
  links: RelationLink[];
} {
  const names = new Set<string>();
  const links: RelationLink[] = [];
  for (const line of lines) {
    const [parents = [], markedChildren = []] = line
      .split('>')
      .map(part => part.split(/[+=/,]/).map(name => name.trim()));
    const [first, second] = parents;
    parents.forEach(name => names.add(name));
    if (first && second) {
      const qualifier = COUPLE_QUALIFIERS[/[=/]/.exec(line)?.[0] ?? '+'];
      links.push(createPartnerLink(first, second, qualifier));
    }
    for (const parent of parents) {
      for (const markedChild of markedChildren) {
        const child = markedChild.replace('~', '');
        names.add(child);
        links.push(
          createParentLink(
            parent,
            child,
            child === markedChild ? null : 'adoptive',
          ),
        );
      }
    }
  }
  return { names: [...names], links };
}
