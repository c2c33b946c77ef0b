import { readFile } from 'node:fs/promises';
import { once } from 'es-toolkit';
import type { FamilyGraph } from '@/domain/family/graph';
import type { Size } from '@/domain/geometry';
import { FontSet } from '@/lib/storybook/fonts/font-set';
import {
  layoutFamilySection,
  listFamilyHeadings,
  type FamilySection,
} from '@/lib/storybook/layout/family-section';
import type { LayoutContext } from '@/lib/storybook/layout/page';
import {
  getContentSize,
  getSafeArea,
} from '@/lib/storybook/layout/page-geometry';
import { runInSlices } from '@/lib/time-slicing';
import { PRINT_PALETTES } from '@/theme/storybook-theme';

export const FIRST_PAGE_NUMBER = 40;
/** The narrowest, the lowest and the largest page. */
export const TRIM_SIZES = {
  narrow: { width: 432, height: 648 },
  square: { width: 612, height: 612 },
  a4: { width: 595, height: 842 },
};

const loadTextFonts = once(async () => {
  const fontSet = new FontSet({
    readAsset: name => readFile(`assets/${name}`),
  });
  await fontSet.loadFonts([]);
  return fontSet;
});

type Overrides = Partial<FamilySection> & {
  trimSize?: Size;
  pageNumbersByPersonId?: Map<string, number[]>;
};

export async function layoutTestSection(
  graph: FamilyGraph,
  {
    trimSize = TRIM_SIZES.a4,
    pageNumbersByPersonId = new Map(),
    ...overrides
  }: Overrides = {},
) {
  const fontSet = await loadTextFonts();
  const geometry = {
    trimSize,
    bleed: { top: 0, bottom: 0, inside: 0, outside: 0 },
    margins: { top: 50, bottom: 70, inside: 72, outside: 44 },
  };
  const context: LayoutContext = {
    geometry,
    contentSize: getContentSize(geometry),
    palette: PRINT_PALETTES.forestBrass,
    measureText: (text, style) => fontSet.measureText(text, style),
  };
  const section = {
    graph,
    portraitsByPersonId: new Map(),
    includesTree: true,
    taggedPeople: [],
    ...overrides,
  };
  const pages = await runInSlices(
    layoutFamilySection(
      section,
      { firstPageNumber: FIRST_PAGE_NUMBER, pageNumbersByPersonId },
      context,
    ),
    new AbortController().signal,
  );
  return {
    listedHeadings: listFamilyHeadings(section),
    pages: pages.map((page, index) => {
      const lines = page.elements.filter(element => element.kind === 'text');
      const pageNumber = FIRST_PAGE_NUMBER + index;
      return {
        ...page,
        pageNumber,
        safeArea: getSafeArea(geometry, pageNumber),
        lines,
        photos: page.elements.filter(element => element.kind === 'photo'),
        text: lines.map(({ text }) => text).join(' '),
      };
    }),
  };
}
