import { memoize, uniq } from 'es-toolkit';
import { listBookMoments, type BookContent } from './book-content';
import { formatLabel, isTitleOnly, type BookMoment } from './book-moments';
import { isPlainText, splitClusters } from './fonts/characters';
import type { FontSet } from './fonts/font-set';
import type { Steps } from '@/domain/steps';

/** A moment, a person or the story's name, with the clusters that may need a fallback font. */
export interface TextSource {
  kind: 'moment' | 'person' | 'story';
  id: string;
  name: string;
  clusters: string[];
}

/** What the storybook cannot print. The user sees it before any page is made. */
export interface Omissions {
  /** Each holds only the clusters that no bundled font covers. */
  unprintableSources: TextSource[];
  missingPhotoCount: number;
}

export function* listTextSources(content: BookContent): Steps<TextSource[]> {
  const { title, subtitle } = content.cover;
  const moments = listBookMoments(content);
  const people = uniq([
    ...content.family.nodes.map(({ person }) => person),
    ...moments.flatMap(moment => moment.people),
  ]);
  const candidates = [
    {
      kind: 'story',
      id: 'story',
      name: title,
      texts: [title, subtitle, content.dedication],
    } as const,
    ...moments.map(
      moment =>
        ({
          kind: 'moment',
          id: moment.id,
          name: moment.title,
          texts: listMomentTexts(moment),
        }) as const,
    ),
    ...people.map(
      ({ id, name, shortName, birthName, birthPlace, listLabel, note }) =>
        ({
          kind: 'person',
          id,
          name,
          texts: [name, shortName, birthName, birthPlace, listLabel, note],
        }) as const,
    ),
  ];
  const sources = [];
  for (const { texts, ...source } of candidates) {
    const words = texts.join(' ').split(/[ \n]/);
    const clusters = words
      .filter(word => !isPlainText(word))
      .flatMap(splitClusters);
    sources.push({ ...source, clusters: uniq(clusters) });
    yield;
  }
  return sources;
}

function listMomentTexts(moment: BookMoment): string[] {
  return [
    isTitleOnly(moment) ? moment.place : formatLabel(moment),
    moment.title,
    moment.text,
    ...moment.recollections.flatMap(({ byline, text }) => [byline, text]),
    ...moment.photos.map(({ caption }) => caption),
  ];
}

/** Returns null when everything can be printed. */
export function* findOmissions(
  { missingPhotoCount }: BookContent,
  sources: TextSource[],
  fontSet: FontSet,
): Steps<Omissions | null> {
  const canPrint = memoize((cluster: string) => fontSet.canPrint(cluster));
  const unprintableSources = [];
  for (const source of sources) {
    const clusters = source.clusters.filter(cluster => !canPrint(cluster));
    if (clusters.length > 0) unprintableSources.push({ ...source, clusters });
    yield;
  }
  return unprintableSources.length > 0 || missingPhotoCount > 0
    ? { unprintableSources, missingPhotoCount }
    : null;
}

export function* listClusters(sources: TextSource[]): Steps<string[]> {
  const clusters = new Set<string>();
  for (const source of sources) {
    for (const cluster of source.clusters) clusters.add(cluster);
    yield;
  }
  return [...clusters];
}
