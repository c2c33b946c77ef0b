import { upperFirst } from 'es-toolkit';
import type { RelationLink } from '@/domain/family/graph';
import { formatPartnerTerm, formatTerm } from '@/domain/family/kinship-terms';
import { formatLifespan } from '@/domain/family/person-text';
import type { GedcomPerson } from '@/domain/gedcom/gedcom-file';
import type { OmissionReason } from '@/domain/gedcom/plan/default-inclusions';
import { getLinkKey } from '@/domain/gedcom/plan/import-keys';
import {
  getLinkedPeople,
  listPeopleWithOutcome,
} from '@/domain/gedcom/plan/import-summary';
import type {
  ImportOutcome,
  ImportPlan,
} from '@/domain/gedcom/plan/plan-import';
import type { Person } from '@/domain/person';
import { joinDetails, joinWithAnd } from '@/domain/text';

/** A person, or a link from a person, in one of the import's lists. */
export interface ImportRow {
  key: string;
  person: Pick<Person, 'name' | 'isPlaceholder'>;
  subtitle: string | undefined;
  /** Other names that a search finds the row by. */
  keywords?: string;
  /** Undefined where there is no choice. */
  isIncluded?: boolean;
}

const REASON_TEXTS: Record<OmissionReason, string> = {
  confidential: 'Confidential in the file',
  removed: 'Deleted earlier',
};

const INCLUSION_BY_OUTCOME: Record<ImportOutcome, boolean | undefined> = {
  added: true,
  overLimit: true,
  leftOut: false,
  unconnected: false,
  alreadyInTree: undefined,
  beyondGenerations: undefined,
};

export function toPersonRow(person: GedcomPerson, remark?: string): ImportRow {
  return {
    key: person.id,
    person,
    subtitle:
      joinDetails([
        formatLifespan(person),
        remark ?? person.birthPlace?.split(',')[0],
      ]) || undefined,
    keywords: joinDetails([person.shortName, person.birthName]),
  };
}

export function listPersonRows(
  plan: ImportPlan,
  outcome: ImportOutcome,
): ImportRow[] {
  const { fileFamily, matches, identities } = plan.matching;
  return listPeopleWithOutcome(plan, outcome).map(person => {
    const reason = plan.omissionReasons.get(person.id);
    const node = fileFamily.graph.nodesById.get(person.id);
    const storyName = node && matches.get(node)?.person.name;
    const remark =
      storyName && storyName !== person.name
        ? `${storyName} in the tree`
        : reason && REASON_TEXTS[reason];
    return {
      ...toPersonRow(person, remark),
      isIncluded:
        person.id === identities.selfId
          ? undefined
          : INCLUSION_BY_OUTCOME[outcome],
    };
  });
}

/** The excluded links come first. */
export function listLinkRows(plan: ImportPlan): ImportRow[] {
  const toRows = (links: RelationLink[], isIncluded: boolean): ImportRow[] =>
    links.flatMap(link => {
      const [person, other] = getLinkedPeople(plan, link);
      if (!person || !other) return [];
      const subtitle = describeLink(plan, link, person, other);
      return {
        key: getLinkKey(link),
        person,
        subtitle,
        keywords: other.name,
        isIncluded,
      };
    });
  return [...toRows(plan.excludedLinks, false), ...toRows(plan.links, true)];
}

function describeLink(
  plan: ImportPlan,
  { kind, qualifier = null }: RelationLink,
  { gender }: Person,
  other: Person,
): string {
  if (kind === 'standIn') {
    const children =
      plan.matching.storyGraph.nodesById.get(other.id)?.children ?? [];
    return `The unknown parent of ${joinWithAnd(children.map(({ person }) => person.name))}`;
  }
  const term =
    kind === 'parent'
      ? formatTerm(
          'parent',
          gender,
          qualifier === 'adoptive' ? 'adoptive ' : '',
        )
      : formatPartnerTerm(qualifier, gender);
  return joinDetails([
    `${upperFirst(term)} of ${other.name}`,
    formatLifespan(other),
  ]);
}
