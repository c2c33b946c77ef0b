import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { getConnectorPaths } from '@/domain/family/connector-path';
import { intersectBoxes, type Box } from '@/domain/family/tree-camera';
import type { TreeConnector } from '@/domain/family/tree-layout';
import {
  listConnectorsInBox,
  type TreeScene,
} from '@/domain/family/tree-scene';
import { useFadeIn } from '@/hooks/family/use-fade-in';
import { TREE_TIMING } from '@/hooks/family/use-tree-camera';
import { useThemeColors } from '@/hooks/use-theme';

const CORNER_RADIUS = 12;
const DASH_PATTERN = [3, 6];

interface TreeConnectorsProps {
  scene: TreeScene;
  /** The part to draw, in the layout's own coordinates. */
  box: Box;
  /** Screen points for each unit of the layout. */
  resolution: number;
}

/**
 * Android backs an SVG with a bitmap of its size. This one covers only `box`, in
 * screen points, so it is little larger than the screen at any zoom or tree size.
 */
export function TreeConnectors({
  scene,
  box,
  resolution,
}: TreeConnectorsProps): ReactNode {
  const colors = useThemeColors();
  // The lines appear as the nodes reach their new positions.
  const opacity = useFadeIn(TREE_TIMING.duration / 2);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const { layout, bounds, focusId } = scene;
  const area = intersectBoxes(box, {
    left: 0,
    top: 0,
    right: layout.width,
    bottom: layout.height,
  });
  if (!area) return null;

  const width = area.right - area.left;
  const height = area.bottom - area.top;
  const [focusConnectors, otherConnectors] = partition(
    listConnectorsInBox(layout, area),
    connector => connector.parentIds.includes(focusId),
  );
  return (
    <Animated.View
      aria-hidden
      pointerEvents="none"
      style={[
        {
          position: 'absolute',
          left: bounds.left + area.left,
          top: bounds.top + area.top,
          width: width * resolution,
          height: height * resolution,
          transformOrigin: 'left top',
          transform: [{ scale: 1 / resolution }],
        },
        fadeStyle,
      ]}
    >
      <Svg
        testID="tree-connectors"
        width={width * resolution}
        height={height * resolution}
        viewBox={`${area.left} ${area.top} ${width} ${height}`}
      >
        <ConnectorPath connectors={otherConnectors} color={colors.control} />
        <ConnectorPath connectors={focusConnectors} color={colors.primary} />
      </Svg>
    </Animated.View>
  );
}

function ConnectorPath({
  connectors,
  color,
}: {
  connectors: TreeConnector[];
  color: string;
}): ReactNode {
  const { solidPath, dashedPath } = getConnectorPaths(
    connectors,
    CORNER_RADIUS,
  );
  return (
    <G fill="none" stroke={color} strokeWidth={2} strokeLinecap="round">
      {solidPath !== '' && <Path d={solidPath} />}
      {dashedPath !== '' && (
        <Path d={dashedPath} strokeDasharray={DASH_PATTERN} />
      )}
    </G>
  );
}
