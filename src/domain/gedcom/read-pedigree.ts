import { getChildText, type GedcomNode } from './parse-lines';

/** `none` is a link that the file records as disproven. */
export type Pedigree = 'birth' | 'adoptive' | 'foster' | 'step' | 'none';

/** A child's tie to each parent of one family, where the file states it. */
export interface Pedigrees {
  father?: Pedigree;
  mother?: Pedigree;
}

const PEDIGREE_PATTERNS: [Pedigree, RegExp][] = [
  ['none', /disprove/i],
  ['step', /step|stief|beau-|belle-/i],
  ['adoptive', /adop/i],
  ['foster', /foster|guardian|pflege/i],
  ['birth', /birth|natural|biolog/i],
];

/** Standard GEDCOM, Family Historian, Legacy and others state both parents' tie in these. */
const PAIR_TAGS = ['PEDI', '_PEDI', 'STAT', '_STAT', '_REL', '_RELN'];

/** Reads a person's FAMC line, or a family's CHIL line: programs put the same tags under either. */
export function readPedigrees(line: GedcomNode): Pedigrees {
  const pedigrees: Pedigrees = {};
  if (line.children.length === 0) return pedigrees;
  const setBoth = (text: string): void => {
    const pedigree = parsePedigree(text);
    if (pedigree) Object.assign(pedigrees, assignToParents(pedigree, text));
  };
  for (const child of line.children) {
    // Family Historian can list two: "Step (father), Adopted (mother)".
    if (PAIR_TAGS.includes(child.tag))
      `${child.value} ${getChildText(child, 'PHRASE')}`
        .split(',')
        .forEach(setBoth);
    else if (child.tag === 'ADOP') setBoth(`adopted ${child.value}`);
  }
  // Ancestry, Family Tree Maker and Legacy.
  const father = parsePedigree(getChildText(line, '_FREL'));
  const mother = parsePedigree(getChildText(line, '_MREL'));
  return { ...pedigrees, ...(father && { father }), ...(mother && { mother }) };
}

/** Reads the FAMC line of an ADOP event, whose own ADOP line says who adopted. */
export function readAdoption(line: GedcomNode): Pedigrees {
  return assignToParents('adoptive', getChildText(line, 'ADOP'));
}

function parsePedigree(text: string): Pedigree | undefined {
  if (text === '') return undefined;
  return PEDIGREE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

/** `text` may name one parent, as "Step (father)" and "WIFE" do. */
function assignToParents(pedigree: Pedigree, text: string): Pedigrees {
  if (/father|husb/i.test(text)) return { father: pedigree };
  if (/mother|wife/i.test(text)) return { mother: pedigree };
  return { father: pedigree, mother: pedigree };
}
