import { clamp, memoize } from 'es-toolkit';
import { formatLifespan, getInitial } from '@/domain/family/person-text';
import type { TreeLayoutOptions } from '@/domain/family/tree-layout';
import type { Person } from '@/domain/person';
import { PRINT_COLORS, TEXT_STYLES } from '@/theme/storybook-theme';
import {
  createSpacer,
  moveDown,
  stackBlocks,
  type Block,
  type LayoutContext,
} from '../layout/page';
import { layoutLine, layoutParagraph, type TextFormat } from '../layout/text';
import type { Steps } from '@/domain/steps';

const MEDALLION_SIZE = 24;
const LABEL_GAP = 2;
const NODE_WIDTH = { min: 60, max: 84 };
/** The minimum spacing. A page with room to spare scales it up. */
const SPACING = { columnGap: 9, rowGap: 13, laneGap: 3 };

/** Sets each person of a family as a medallion above a name and a lifespan. */
export class PersonNodes {
  private readonly nodeWidth: number;
  private readonly getLabel = memoize((person: Person) =>
    this.layoutLabel(person),
  );

  constructor(
    longestWordWidth: number,
    private readonly context: LayoutContext,
  ) {
    this.nodeWidth = clamp(longestWordWidth, NODE_WIDTH.min, NODE_WIDTH.max);
  }

  /** Every node is as high as the longest name of `people` needs. */
  getLayoutOptions(people: Person[]): TreeLayoutOptions {
    const labelHeights = people.map(person => this.getLabel(person).height);
    return {
      ...SPACING,
      avatarSize: MEDALLION_SIZE,
      nodeWidth: this.nodeWidth,
      nodeHeight: MEDALLION_SIZE + Math.max(...labelHeights),
    };
  }

  /** With `referencePageNumber`, the medallion points to that page. */
  layoutNode(person: Person, referencePageNumber: number | undefined): Block {
    return stackBlocks([
      this.layoutMedallion(person, referencePageNumber),
      this.getLabel(person),
    ]);
  }

  private layoutMedallion(
    person: Person,
    pageNumber: number | undefined,
  ): Block {
    const { palette, measureText } = this.context;
    const isFilled = person.isSelf;
    const color = isFilled ? PRINT_COLORS.card : palette.accent;
    const text =
      pageNumber === undefined
        ? layoutLine(
            getInitial(person),
            this.getFormat('treeInitial', color),
            measureText,
          )
        : stackBlocks(
            ['page', `${pageNumber}`].map(line =>
              layoutLine(
                line,
                this.getFormat('treeReference', color),
                measureText,
              ),
            ),
          );
    const rect = {
      x: (this.nodeWidth - MEDALLION_SIZE) / 2,
      y: 0,
      width: MEDALLION_SIZE,
      height: MEDALLION_SIZE,
    };
    return {
      height: MEDALLION_SIZE,
      elements: [
        {
          kind: 'box',
          ...rect,
          radius: MEDALLION_SIZE / 2,
          fill: isFilled ? palette.accent : palette.tint,
          stroke: pageNumber === undefined ? undefined : palette.accent,
          strokeWidth: 0.6,
        },
        ...moveDown(text, (MEDALLION_SIZE - text.height) / 2),
        ...(pageNumber === undefined
          ? []
          : [{ kind: 'link', ...rect, pageNumber } as const]),
      ],
    };
  }

  private layoutLabel(person: Person): Block {
    const { measureText } = this.context;
    const { text, mutedText } = PRINT_COLORS;
    return stackBlocks([
      createSpacer(LABEL_GAP),
      layoutParagraph(
        person.name,
        this.getFormat('treeName', person.isPlaceholder ? mutedText : text),
        measureText,
      ),
      layoutParagraph(
        formatLifespan(person) ?? '',
        this.getFormat('treeDetail', mutedText),
        measureText,
      ),
    ]);
  }

  private getFormat(
    styleName: keyof typeof TEXT_STYLES,
    color: string,
  ): TextFormat {
    const style = TEXT_STYLES[styleName];
    return { x: 0, width: this.nodeWidth, align: 'center', style, color };
  }
}

/** Nodes widen to this, so that a long surname is not broken. */
export function* measureLongestWord(
  people: Person[],
  { measureText }: LayoutContext,
): Steps<number> {
  let maxWidth = 0;
  for (const { name } of people) {
    for (const word of name.split(/[ -]/)) {
      maxWidth = Math.max(
        maxWidth,
        measureText(`${word}- `, TEXT_STYLES.treeName),
      );
    }
    yield;
  }
  return maxWidth;
}
