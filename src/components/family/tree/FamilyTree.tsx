import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getVisibleBox, type Size } from '@/domain/family/tree-camera';
import { listNodesInBox, toLayoutBox } from '@/domain/family/tree-scene';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import {
  MOUNT_MARGIN,
  useCameraGesture,
  useCameraStyle,
  useOverflowEdges,
} from '@/hooks/family/use-tree-camera';
import { useSceneCamera, useTreeScene } from '@/hooks/family/use-tree-scene';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { EdgeArrows } from './EdgeArrows';
import { EdgeFade } from './EdgeFade';
import { FocusDetailsButton } from './FocusDetailsButton';
import { TreeConnectors } from './TreeConnectors';
import { TreeControls } from './TreeControls';
import { TreeNodeView } from './TreeNodeView';

interface FamilyTreeProps {
  family: FamilyDetails;
  focus: Person;
  onFocusPerson: (personId: string) => void;
  onOpenPerson: (personId: string) => void;
}

/** Fills the rest of the screen. The tree runs on under the tab bar, but is framed above it. */
export function FamilyTree(props: FamilyTreeProps): ReactNode {
  const [size, setSize] = useState<Size>();
  const clearance = useBottomClearance();
  const insets = useSafeAreaInsets();
  // On a tablet, the tree is wider than the Screen's column of text.
  const width = useWindowDimensions().width - insets.left - insets.right;
  return (
    <View
      testID="family-tree"
      className="flex-1 self-center overflow-hidden"
      style={{ width }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A tab that is not showing can report a size of zero.
        if (layout.height > clearance) setSize(layout);
      }}
    >
      {size && (
        <TreeCanvas
          {...props}
          viewport={{ width: size.width, height: size.height - clearance }}
        />
      )}
    </View>
  );
}

function TreeCanvas({
  family,
  focus,
  onFocusPerson,
  onOpenPerson,
  viewport,
}: FamilyTreeProps & { viewport: Size }): ReactNode {
  const focusId = focus.id;
  const scene = useTreeScene(family.graph, focusId);
  const camera = useSceneCamera(scene, viewport);
  const cameraStyle = useCameraStyle(camera.values, viewport);
  const { gesture, isPanning } = useCameraGesture(
    camera.values,
    scene.bounds,
    viewport,
  );
  const edges = useOverflowEdges(camera.values, scene.bounds, viewport);
  const mountedBox = toLayoutBox(
    scene,
    getVisibleBox(camera.mountedCamera, viewport, MOUNT_MARGIN),
  );
  const selfId = family.graph.self?.person.id;

  function handlePress(personId: string, isLongPress: boolean): void {
    // A node follows a pointer that drags it, so the release can look like a press.
    if (isPanning.get()) return;
    if (isLongPress || personId === focusId) onOpenPerson(personId);
    else onFocusPerson(personId);
  }

  function showSelf(): void {
    if (selfId === undefined || selfId === focusId) camera.showFocus();
    else onFocusPerson(selfId);
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <Animated.View style={[viewport, cameraStyle]}>
            <TreeConnectors
              key={scene.focusId}
              scene={scene}
              box={mountedBox}
              resolution={camera.mountedCamera.scale}
            />
            {listNodesInBox(scene.layout, mountedBox).map(node => (
              <TreeNodeView
                key={node.person.id}
                node={node}
                left={scene.bounds.left + node.x}
                top={scene.bounds.top + node.y}
                portrait={family.portraits[node.person.id]}
                kinship={family.kinships.get(node.person.id)}
                isSelf={node.person.id === selfId}
                isFocus={node.person.id === scene.focusId}
                onPress={handlePress}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {edges.map(edge => (
        <EdgeFade key={edge} edge={edge} />
      ))}
      <View pointerEvents="box-none" className="absolute" style={viewport}>
        <EdgeArrows edges={edges} onPress={camera.stepToward} />
        <FocusDetailsButton
          person={focus}
          portrait={family.portraits[focusId]}
          onPress={() => onOpenPerson(focusId)}
        />
        <TreeControls
          camera={camera}
          hasOverflow={edges.length > 0}
          homeLabel={selfId === undefined ? 'Centre the tree' : 'Back to you'}
          onHome={showSelf}
        />
      </View>
    </>
  );
}
