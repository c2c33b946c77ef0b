import { v4 as createUuid } from 'uuid';
import { insertRecords } from '@/db/records';
import type { PartialDate } from '@/domain/dates';
import { MAX_GENERATION_OFFSET } from '@/domain/family/generations';
import type { RelationLink } from '@/domain/family/graph';
import { createPerson } from '@/domain/family/person-input';
import { createParentLink, createPartnerLink } from '@/domain/family/links';
import type { Gender, Person } from '@/domain/person';
import type { AppServices } from '@/lib/app-services';
import type { StoredFamily } from '@/lib/family/read-family';

const FIRST_NAMES: Record<Gender, string[]> = {
  female:
    'Ada Beatrice Clara Dora Elsie Freya Grace Hilda Iris Joan Lily Mabel Nora Olive Priya Ruth Sylvia Vera'.split(
      ' ',
    ),
  male: 'Albert Bernard Cyril Dennis Edwin Frank George Harold Ivor Jack Leonard Martin Neil Oscar Ravi Stanley Victor'.split(
    ' ',
  ),
};
const SURNAMES =
  'Abbott Bell Carter Dawson Ellis Fraser Gill Hughes Irving Jones Khan Lowe Marsh Nash Okafor Price Reed Shaw Turner Walsh'.split(
    ' ',
  );

const SELF_BIRTH_YEAR = 1944;
const GENERATION_YEARS = 24;
const MAX_CHILD_COUNT = 5;
const REMARRIAGE_RATE = 0.08;
const COUSIN_MARRIAGE_RATE = 0.02;
const IN_LAW_PARENTS_RATE = 0.05;

interface Member {
  person: Person;
  generation: number;
  parents: Member[];
  partner: Member | null;
  childCount: number;
}

/**
 * Builds a valid seven-generation family of `personCount` people (at least 21),
 * with remarriages, cousins who marry and partners who have parents. Self is first.
 */
export function buildGeneratedFamily(options: {
  personCount: number;
  storyId?: string;
  seed?: number;
}): StoredFamily {
  const { personCount, storyId = createUuid(), seed = 1 } = options;
  const generator = new FamilyGenerator(storyId, seed);
  generator.addDirectLine();
  while (generator.people.length < personCount) generator.addRandomChild();

  // The last step may overshoot. Nobody earlier depends on those it added.
  const people = generator.people.slice(0, personCount);
  const ids = new Set(people.map(({ id }) => id));
  const relations = generator.links
    .filter(link => ids.has(link.fromPersonId) && ids.has(link.toPersonId))
    .map(link => ({ qualifier: null, ...link, id: createUuid(), storyId }));
  return { people, relations };
}

/** Writes a generated family into a story, bypassing the free limit. */
export async function seedGeneratedFamily(
  { database }: Pick<AppServices, 'database'>,
  options: { storyId: string; personCount: number },
): Promise<StoredFamily> {
  const family = buildGeneratedFamily(options);
  await database.write(async transaction => {
    await insertRecords(transaction, 'person', family.people);
    await insertRecords(transaction, 'relation', family.relations);
  });
  return family;
}

class FamilyGenerator {
  readonly people: Person[] = [];
  readonly links: RelationLink[] = [];
  private readonly bloodMembers: Member[] = [];
  private readonly storyId: string;
  private randomState: number;

  constructor(storyId: string, seed: number) {
    this.storyId = storyId;
    this.randomState = seed;
  }

  addDirectLine(): void {
    let member = this.createMember(0, 'female');
    member.person.isSelf = true;
    this.bloodMembers.push(member);
    for (const descendant of this.bloodMembers) {
      if (descendant.generation === -MAX_GENERATION_OFFSET) break;
      this.bloodMembers.push(...this.addParents(descendant));
    }
    while (member.generation < MAX_GENERATION_OFFSET) {
      member = this.addChild(member, this.addPartner(member));
    }
  }

  addRandomChild(): void {
    const parent = this.pickItem(
      this.bloodMembers.filter(
        ({ generation, childCount }) =>
          generation < MAX_GENERATION_OFFSET && childCount < MAX_CHILD_COUNT,
      ),
    );
    const keptPartner =
      this.getRandom() < REMARRIAGE_RATE ? null : parent.partner;
    this.addChild(parent, keptPartner ?? this.addPartner(parent));
  }

  private addParents(child: Member): Member[] {
    const father = this.createMember(child.generation - 1, 'male');
    const mother = this.createMember(child.generation - 1, 'female');
    this.linkPartners(father, mother);
    this.linkParents(child, [father, mother]);
    return [father, mother];
  }

  private addPartner(member: Member): Member {
    const { generation } = member;
    const gender = member.person.gender === 'male' ? 'female' : 'male';
    const cousin =
      this.getRandom() < COUSIN_MARRIAGE_RATE
        ? this.findSingleCousin(member, gender)
        : undefined;
    const partner = cousin ?? this.createMember(generation, gender);
    this.linkPartners(member, partner);
    const canHaveParents = !cousin && generation > -MAX_GENERATION_OFFSET;
    if (canHaveParents && this.getRandom() < IN_LAW_PARENTS_RATE) {
      this.addParents(partner);
    }
    return partner;
  }

  private findSingleCousin(member: Member, gender: Gender): Member | undefined {
    return this.bloodMembers.find(
      other =>
        other.generation === member.generation &&
        other.person.gender === gender &&
        !other.partner &&
        !other.parents.some(parent => member.parents.includes(parent)),
    );
  }

  private addChild(first: Member, second: Member): Member {
    const gender = this.getRandom() < 0.5 ? 'female' : 'male';
    const child = this.createMember(first.generation + 1, gender);
    this.linkParents(child, [first, second]);
    this.bloodMembers.push(child);
    return child;
  }

  private linkPartners(first: Member, second: Member): void {
    first.partner = second;
    second.partner = first;
    this.links.push(createPartnerLink(first.person.id, second.person.id));
  }

  private linkParents(child: Member, parents: Member[]): void {
    child.parents = parents;
    for (const parent of parents) {
      parent.childCount++;
      this.links.push(createParentLink(parent.person.id, child.person.id));
    }
  }

  private createMember(generation: number, gender: Gender): Member {
    const year =
      SELF_BIRTH_YEAR +
      generation * GENERATION_YEARS +
      Math.floor(this.getRandom() * 8);
    const person = createPerson({
      id: createUuid(),
      storyId: this.storyId,
      name: `${this.pickItem(FIRST_NAMES[gender])} ${this.pickItem(SURNAMES)}`,
      gender,
      birth: createYearDate(year),
      death: generation < 0 ? createYearDate(year + 70 + (year % 13)) : null,
      createdAt: this.people.length,
    });
    this.people.push(person);
    return { person, generation, parents: [], partner: null, childCount: 0 };
  }

  private pickItem<T>(items: T[]): T {
    const item = items[Math.floor(this.getRandom() * items.length)];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  /** The Park-Miller generator, so that a seed always gives the same family. */
  private getRandom(): number {
    const modulus = 2 ** 31 - 1;
    this.randomState = (this.randomState * 48_271) % modulus;
    return this.randomState / modulus;
  }
}

export function createYearDate(year: number): PartialDate {
  return { date: `${year}-01-01`, precision: 'year', isApproximate: false };
}
