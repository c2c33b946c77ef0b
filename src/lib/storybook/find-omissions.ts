import { memoize, sumBy, uniq } from 'es-toolkit';
import { listBookMoments, type BookContent } from './book-content';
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
  const { title } = content.cover;
  const candidates = [
    { kind: 'story', id: 'story', name: title, texts: [title] } as const,
    ...listBookMoments(content).map(
      ({ id, title: name, label, text, narrations }) =>
        ({
          kind: 'moment',
          id,
          name,
          texts: [
            label,
            name,
            text,
            ...narrations.flatMap(narration => [
              narration.byline,
              narration.text,
            ]),
          ],
        }) as const,
    ),
    ...content.family.nodes.map(
      ({ person: { id, name, shortName, birthName, birthPlace, note } }) =>
        ({
          kind: 'person',
          id,
          name,
          texts: [name, shortName, birthName, birthPlace, note],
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

/** Returns null when everything can be printed. */
export function* findOmissions(
  content: BookContent,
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
  const missingPhotoCount = sumBy(
    listBookMoments(content),
    moment => moment.missingPhotoCount,
  );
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
