import { compact, groupBy, keyBy, sortBy, upperFirst } from 'es-toolkit';
import { buildManifestGraph, type Manifest } from '@/domain/backup/manifest';
import { listRoles } from '@/domain/family/close-kinship';
import { computeGenerations } from '@/domain/family/generations';
import {
  compareByBirth,
  listFamilyNodes,
  type FamilyNode,
} from '@/domain/family/graph';
import {
  formatLifeEvents,
  formatOtherNames,
  getInitial,
} from '@/domain/family/person-text';
import { joinDetails, joinWithAnd } from '@/domain/text';
import { getPhotoFileName } from '@/domain/photo';
import { getShownImage, type StoredImage } from '@/domain/photo-image';
import { html, type Markup } from './markup';

/** Lists the family a generation at a time, oldest first. Returns null when there is nobody to list. */
export function renderFamily(
  manifest: Manifest,
  fileNames: Set<string>,
): Markup | null {
  const graph = buildManifestGraph(manifest);
  const nodes = listFamilyNodes(graph).filter(isKnown).sort(compareByBirth);
  const [eldest] = nodes;
  if (!eldest) return null;

  const generations = computeGenerations(graph.self ?? eldest);
  const peopleById = keyBy(manifest.people, ({ id }) => id);
  const groups = sortBy(
    Object.entries(
      groupBy(nodes, ({ person }) => generations.get(person.id) ?? Infinity),
    ),
    [([generation]) => Number(generation)],
  );
  const findPortrait = ({ person }: FamilyNode): string | undefined =>
    peopleById[person.id]?.photos
      .map(photo =>
        getPhotoFileName(getShownImage<StoredImage>(photo).id, 'thumbnail'),
      )
      .find(fileName => fileNames.has(fileName));

  return html`<section id="family">
    <h2>The family</h2>
    ${groups.map(
      ([, group]) =>
        html`<ul class="generation">
          ${group.map(node => renderPerson(node, findPortrait(node)))}
        </ul>`,
    )}
  </section>`;
}

function renderPerson(node: FamilyNode, portraitFileName?: string): Markup {
  const { person } = node;
  const details = [
    joinDetails([formatOtherNames(person), person.listLabel]),
    formatLifeEvents(person),
    ...listRoles(node).map(
      ([role, relatives]) =>
        `${upperFirst(role)} of ${joinWithAnd(relatives.map(relative => relative.person.name))}`,
    ),
  ];
  return html`<li>
    ${
      portraitFileName
        ? html`<img class="portrait" src="${portraitFileName}" alt="" />`
        : html`<span class="portrait">${getInitial(person)}</span>`
    }
    <div>
      <h3 dir="auto">${person.name}</h3>
      ${compact(details).map(text => html`<p>${text}</p>`)}
      ${person.note ? html`<p class="note" dir="auto">${person.note}</p>` : null}
    </div>
  </li>`;
}

function isKnown({ person }: FamilyNode): boolean {
  return !person.isPlaceholder;
}
