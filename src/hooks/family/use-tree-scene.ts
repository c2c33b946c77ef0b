import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { FamilyGraph } from '@/domain/family/graph';
import type { Size } from '@/domain/geometry';
import {
  getOpeningCamera,
  getOverviewCamera,
  isScaleReadable,
  type Camera,
  type Edge,
} from '@/domain/family/tree-camera';
import {
  chooseOpeningScope,
  createTreeScene,
  type TreeScene,
  type TreeScope,
} from '@/domain/family/tree-scene';
import {
  animateCamera,
  readCamera,
  useCameraValues,
  useMountedCamera,
  type CameraValues,
} from './use-tree-camera';

const MAX_FONT_SCALE = 1.5;
/** The share of the viewport that an edge arrow moves by. */
const STEP_FRACTION = 0.6;

/** Decided around self, so that the scope does not change from one tap to the next. */
export function useOpeningScope(
  graph: FamilyGraph,
  focusId: string,
  { width, height }: Size,
): TreeScope {
  const originId = graph.self?.person.id ?? focusId;
  return useMemo(
    () => chooseOpeningScope(graph, originId, { width, height }),
    [graph, originId, width, height],
  );
}

export function useTreeScene(
  graph: FamilyGraph,
  focusId: string,
  scope: TreeScope,
): TreeScene {
  const [scene, setScene] = useState(() =>
    createTreeScene(graph, focusId, scope),
  );
  if (
    scene.graph !== graph ||
    scene.focusId !== focusId ||
    scene.scope !== scope
  ) {
    setScene(createTreeScene(graph, focusId, scope, scene));
  }
  return scene;
}

export interface SceneCamera {
  values: CameraValues;
  mountedCamera: Camera;
  showFocus: () => void;
  showOverview: () => void;
  zoomIn: () => void;
  stepToward: (edge: Edge) => void;
}

/** Centers on each new focus of the whole tree, and otherwise frames the tree again when it or the viewport changes. */
export function useSceneCamera(scene: TreeScene, viewport: Size): SceneCamera {
  const { bounds, focusPoint, focusId, layout } = scene;
  // Labels have a fixed size in the tree, so large text zooms the whole of it.
  const fontScale = clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const openingCamera = getOpeningCamera(scene, viewport, fontScale);
  const values = useCameraValues(openingCamera);
  const mountedCamera = useMountedCamera(values, openingCamera, viewport);
  const framedFocusIdRef = useRef(focusId);

  function showFocus(): void {
    const { scale } = readCamera(values);
    animateCamera(values, {
      ...focusPoint,
      scale: isScaleReadable(scale) ? scale : fontScale,
    });
  }

  function stepToward(edge: Edge): void {
    const camera = readCamera(values);
    const stepX = (viewport.width * STEP_FRACTION) / camera.scale;
    const stepY = (viewport.height * STEP_FRACTION) / camera.scale;
    const changes = {
      left: { x: Math.max(camera.x - stepX, bounds.left) },
      right: { x: Math.min(camera.x + stepX, bounds.right) },
      top: { y: Math.max(camera.y - stepY, bounds.top) },
      bottom: { y: Math.min(camera.y + stepY, bounds.bottom) },
    };
    animateCamera(values, { ...camera, ...changes[edge] });
  }

  const frameScene = useEffectEvent(() => {
    if (framedFocusIdRef.current === focusId || scene.scope === 'close')
      animateCamera(values, openingCamera);
    else showFocus();
    framedFocusIdRef.current = focusId;
  });
  useEffect(
    () => frameScene(),
    [focusId, layout.width, layout.height, viewport.width, viewport.height],
  );

  return {
    values,
    mountedCamera,
    showFocus,
    stepToward,
    showOverview: () =>
      animateCamera(
        values,
        getOverviewCamera(bounds, readCamera(values), viewport),
      ),
    zoomIn: () =>
      animateCamera(values, { ...readCamera(values), scale: fontScale }),
  };
}
