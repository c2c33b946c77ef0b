import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '@/domain/geometry';
import { getVisibleBox } from '@/domain/family/tree-camera';
import {
  hasDistantRelatives,
  listNodesInBox,
  toLayoutBox,
  type TreeScope,
} from '@/domain/family/tree-scene';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import {
  MOUNT_MARGIN,
  useCameraGesture,
  useCameraStyle,
  useOverflowEdges,
} from '@/hooks/family/use-tree-camera';
import {
  useOpeningScope,
  useSceneCamera,
  useTreeScene,
} from '@/hooks/family/use-tree-scene';
import { useBottomClearance } from '@/hooks/use-bottom-clearance';
import { EdgeArrows } from './EdgeArrows';
import { EdgeFade } from './EdgeFade';
import { TreeConnectors } from './TreeConnectors';
import { TreeNodeView } from './TreeNodeView';
import { TOOLBAR_HEIGHT, TreeToolbar } from './TreeToolbar';

interface FamilyTreeProps {
  family: FamilyDetails;
  focus: Person;
  chosenScope: TreeScope | null;
  onChangeScope: (scope: TreeScope) => void;
  onFocusPerson: (personId: string) => void;
  onOpenPerson: (personId: string) => void;
}

/** Fills the rest of the screen. */
export function FamilyTree(props: FamilyTreeProps): ReactNode {
  const [size, setSize] = useState<Size>();
  const clearance = useBottomClearance() + TOOLBAR_HEIGHT;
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
  chosenScope,
  onChangeScope,
  onFocusPerson,
  onOpenPerson,
  viewport,
}: FamilyTreeProps & { viewport: Size }): ReactNode {
  const focusId = focus.id;
  const openingScope = useOpeningScope(family.graph, focusId, viewport);
  const scene = useTreeScene(
    family.graph,
    focusId,
    chosenScope ?? openingScope,
  );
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
      <View className="overflow-hidden" style={viewport}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} className="flex-1">
            <Animated.View style={[viewport, cameraStyle]}>
              <TreeConnectors
                key={`${scene.scope} ${scene.focusId}`}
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
                  isUser={
                    node.person.id === selfId && family.subjectName === null
                  }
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
        <EdgeArrows edges={edges} onPress={camera.stepToward} />
      </View>
      <TreeToolbar
        family={family}
        focus={focus}
        camera={camera}
        hasOverflow={edges.length > 0}
        scope={hasDistantRelatives(scene) ? scene.scope : null}
        onChangeScope={onChangeScope}
        onOpenFocus={() => onOpenPerson(focusId)}
        onShowSelf={showSelf}
      />
    </>
  );
}
