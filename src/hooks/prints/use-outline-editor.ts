import { isEqual } from 'es-toolkit';
import { useRef, useState } from 'react';
import type { Point } from '@/domain/geometry';
import { createInsetQuad, moveCorner } from '@/domain/prints/print-quad';
import {
  setOutlines,
  type Picture,
  type PrintOutline,
} from '@/domain/prints/scan-session';
import { showError } from '@/stores/notices';
import { useUpdateScanSession } from './use-scan-session';

/** Fractions of the picture. */
const NUDGE_DISTANCE = 0.006;
const NEW_OUTLINE_MARGIN = 0.32;

interface CornerKey {
  outlineIndex: number;
  cornerIndex: number;
}

export interface OutlineEditor {
  outlines: PrintOutline[];
  includedCount: number;
  /** Counts only the included outlines. */
  getNumber: (outlineIndex: number) => number;
  selectedIndex: number | null;
  /** The corner that is being dragged, or else the one that the arrows move. */
  activeCorner: CornerKey | null;
  /** Selects an included outline, and includes one that was left out. */
  select: (outlineIndex: number) => void;
  clearSelection: () => void;
  selectNextCorner: () => void;
  /** `direction` is a unit vector. */
  nudgeCorner: (direction: Point) => void;
  dragCorner: (key: CornerKey, point: Point) => void;
  endDrag: () => void;
  addOutline: () => void;
  excludeSelected: () => void;
}

/** Each finished change is stored in the session. */
export function useOutlineEditor(picture: Picture): OutlineEditor {
  const updateSession = useUpdateScanSession();
  const [outlines, setShownOutlines] = useState(picture.outlines);
  // A drag can end before its last move has been rendered.
  const draggedOutlinesRef = useRef(outlines);
  const [selected, setSelected] = useState<CornerKey | null>(null);
  const [dragged, setDragged] = useState<CornerKey | null>(null);

  function storeOutlines(newOutlines: PrintOutline[]): void {
    setShownOutlines(newOutlines);
    updateSession(session =>
      setOutlines(session, picture.id, newOutlines),
    ).catch(showError);
  }

  function withCorner(key: CornerKey, point: Point): PrintOutline[] {
    return outlines.map((outline, index) => {
      const quad =
        index === key.outlineIndex &&
        moveCorner(outline.quad, key.cornerIndex, point);
      return quad ? { ...outline, quad } : outline;
    });
  }

  function setIncluded(outlineIndex: number, isIncluded: boolean): void {
    storeOutlines(
      outlines.map((outline, index) =>
        index === outlineIndex ? { ...outline, isIncluded } : outline,
      ),
    );
    setSelected(null);
  }

  function nudgeCorner(direction: Point): void {
    const corner =
      selected && outlines[selected.outlineIndex]?.quad[selected.cornerIndex];
    if (!corner) return;
    storeOutlines(
      withCorner(selected, {
        x: corner.x + direction.x * NUDGE_DISTANCE,
        y: corner.y + direction.y * NUDGE_DISTANCE,
      }),
    );
  }

  const getNumber = (outlineIndex: number): number =>
    outlines.slice(0, outlineIndex + 1).filter(({ isIncluded }) => isIncluded)
      .length;

  return {
    outlines,
    includedCount: getNumber(outlines.length),
    getNumber,
    selectedIndex: selected?.outlineIndex ?? null,
    activeCorner: dragged ?? selected,
    select: outlineIndex =>
      outlines[outlineIndex]?.isIncluded
        ? setSelected({ outlineIndex, cornerIndex: 0 })
        : setIncluded(outlineIndex, true),
    clearSelection: () => setSelected(null),
    selectNextCorner: () =>
      setSelected(
        selected && {
          ...selected,
          cornerIndex: (selected.cornerIndex + 1) % 4,
        },
      ),
    nudgeCorner,
    dragCorner: (key, point) => {
      setDragged(key);
      if (selected) setSelected(key);
      draggedOutlinesRef.current = withCorner(key, point);
      setShownOutlines(draggedOutlinesRef.current);
    },
    endDrag: () => {
      setDragged(null);
      storeOutlines(draggedOutlinesRef.current);
    },
    addOutline: () => {
      const quad = createInsetQuad(NEW_OUTLINE_MARGIN);
      // A print inside the picture replaces the offer of the whole picture.
      const remainingOutlines = outlines.filter(
        other => !isEqual(other.quad, createInsetQuad(0)),
      );
      storeOutlines([...remainingOutlines, { quad, isIncluded: true }]);
      setSelected({ outlineIndex: remainingOutlines.length, cornerIndex: 0 });
    },
    excludeSelected: () => {
      if (selected) setIncluded(selected.outlineIndex, false);
    },
  };
}
