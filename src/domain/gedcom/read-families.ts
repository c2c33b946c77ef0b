import type { Relation } from '../person';
import { EXTENSION_TAGS, type GedcomPlace } from './gedcom-file';
import { findChild, getChildText, type GedcomNode } from './parse-lines';
import { findEvent, isConfidential, readPlace } from './read-event';
import { readCoupleQualifier } from './read-marriages';
import { readAdoption, readPedigrees, type Pedigrees } from './read-pedigree';
import { assertWithinSize } from './size-limits';

/** A FAM record, completed by the FAMC and FAMS lines of the people who point to it. */
export interface GedcomFamily {
  partnerIds: string[];
  husbandId: string | null;
  wifeId: string | null;
  arePartners: boolean;
  qualifier: Relation['qualifier'];
  childIds: string[];
  /** Null in a family that states none, as most do. */
  pedigreesByChild: Map<string, Pedigrees> | null;
  marriage: {
    dateText: string;
    place: GedcomPlace | null;
    isConfidential: boolean;
  } | null;
}

export class FamilyCollector {
  readonly familiesById = new Map<string, GedcomFamily>();
  private pointerCount = 0;

  addPersonRecord(record: GedcomNode): void {
    for (const line of record.children) {
      if (line.tag === 'FAMS')
        this.addPartner(this.getFamily(line.value), record.id);
      if (line.tag === 'FAMC')
        this.addChild(
          this.getFamily(line.value),
          record.id,
          readPedigrees(line),
        );
      const adoption = line.tag === 'ADOP' && findChild(line, 'FAMC');
      if (adoption)
        this.addChild(
          this.getFamily(adoption.value),
          record.id,
          readAdoption(adoption),
        );
    }
  }

  addFamilyRecord(record: GedcomNode): void {
    const family = this.getFamily(record.id);
    if (!family) return;
    for (const line of record.children) {
      if (line.tag === 'HUSB' || line.tag === 'WIFE')
        this.addPartner(family, line.value.trim());
      if (line.tag === 'CHIL')
        this.addChild(family, line.value.trim(), readPedigrees(line));
    }
    family.husbandId = getChildText(record, 'HUSB') || null;
    family.wifeId = getChildText(record, 'WIFE') || null;
    family.arePartners = !findChild(record, EXTENSION_TAGS.notPartners);
    const event = findEvent(record, ['MARR']);
    family.qualifier = readCoupleQualifier(record);
    const dateText = getChildText(event, 'DATE');
    if (!dateText) return;
    family.marriage = {
      dateText,
      place: readPlace(event),
      isConfidential: isConfidential(record) || isConfidential(event),
    };
  }

  /** GEDCOM 7 writes `@VOID@` for a family that the file does not hold. */
  private getFamily(pointer: string): GedcomFamily | null {
    const id = pointer.trim();
    if (id === '' || id === '@VOID@') return null;
    const family = this.familiesById.get(id) ?? createFamily();
    this.familiesById.set(id, family);
    assertWithinSize('familyCount', this.familiesById.size);
    return family;
  }

  private addPartner(family: GedcomFamily | null, personId: string): void {
    if (family)
      family.partnerIds = this.appendPointer(family.partnerIds, personId);
  }

  private addChild(
    family: GedcomFamily | null,
    childId: string,
    pedigrees: Pedigrees,
  ): void {
    if (!family) return;
    family.childIds = this.appendPointer(family.childIds, childId);
    if (!pedigrees.father && !pedigrees.mother) return;
    family.pedigreesByChild ??= new Map();
    family.pedigreesByChild.set(
      childId,
      mergePedigrees(family.pedigreesByChild.get(childId) ?? {}, pedigrees),
    );
  }

  /** `concat` allocates no spare capacity, which `push` would for each of many short arrays. */
  private appendPointer(ids: string[], id: string): string[] {
    assertWithinSize('pointerCount', ++this.pointerCount);
    assertWithinSize('personLinkCount', ids.length);
    return ids.includes(id) ? ids : ids.concat(id);
  }
}

function createFamily(): GedcomFamily {
  return {
    partnerIds: [],
    husbandId: null,
    wifeId: null,
    arePartners: true,
    qualifier: null,
    childIds: [],
    pedigreesByChild: null,
    marriage: null,
  };
}

/** Programs write `birth` by default, so any other statement outranks it. */
function mergePedigrees(earlier: Pedigrees, later: Pedigrees): Pedigrees {
  const choose = (role: keyof Pedigrees): Pedigrees[keyof Pedigrees] =>
    later[role] === 'birth'
      ? (earlier[role] ?? 'birth')
      : (later[role] ?? earlier[role]);
  return { father: choose('father'), mother: choose('mother') };
}
