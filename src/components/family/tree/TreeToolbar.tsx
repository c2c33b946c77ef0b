import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { isScaleReadable } from '@/domain/family/tree-camera';
import type { TreeScope } from '@/domain/family/tree-scene';
import type { Person } from '@/domain/person';
import type { FamilyDetails } from '@/hooks/family/use-family';
import type { SceneCamera } from '@/hooks/family/use-tree-scene';
import { mergeClassNames } from '../../ui/class-names';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { PersonAvatar } from '../PersonAvatar';

export const TOOLBAR_HEIGHT = 48;
/** Below this, the buttons fit only without the focus's avatar. */
const MIN_AVATAR_WIDTH = 360;

interface TreeToolbarProps {
  family: FamilyDetails;
  focus: Person;
  camera: SceneCamera;
  /** True when part of the tree is outside the viewport. */
  hasOverflow: boolean;
  /** Null when both scopes would show the same people. */
  scope: TreeScope | null;
  onChangeScope: (scope: TreeScope) => void;
  onOpenFocus: () => void;
  onShowSelf: () => void;
}

/** A row of its own below the tree, so that no button covers a name. */
export function TreeToolbar(props: TreeToolbarProps): ReactNode {
  const { family, focus, camera, hasOverflow, scope } = props;
  const { width, fontScale } = useWindowDimensions();
  const isReadable = isScaleReadable(camera.mountedCamera.scale);
  return (
    <View
      className="flex-row items-end gap-1.5 px-4"
      style={{ height: TOOLBAR_HEIGHT }}
    >
      <View className="flex-1 flex-row gap-1.5">
        <PillButton
          label="Details"
          accessibilityLabel={`Details of ${focus.name}`}
          onPress={props.onOpenFocus}
        >
          {width / fontScale >= MIN_AVATAR_WIDTH && (
            <View className="-ml-2">
              <PersonAvatar
                person={focus}
                portrait={family.portraits[focus.id]}
                size={32}
              />
            </View>
          )}
        </PillButton>
        {scope && (
          <PillButton
            label={scope === 'close' ? 'Whole tree' : 'Immediate family'}
            className="shrink"
            onPress={() =>
              props.onChangeScope(scope === 'close' ? 'whole' : 'close')
            }
          />
        )}
      </View>
      {!isReadable && (
        <IconButton icon={ZoomIn} label="Zoom in" onPress={camera.zoomIn} />
      )}
      {isReadable && hasOverflow && (
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={camera.showOverview}
        />
      )}
      <IconButton
        icon={LocateFixed}
        label={
          family.graph.self
            ? `Back to ${family.subjectName ?? 'you'}`
            : 'Centre the tree'
        }
        onPress={props.onShowSelf}
      />
    </View>
  );
}

function PillButton({
  label,
  accessibilityLabel = label,
  className,
  onPress,
  children,
}: {
  label: string;
  accessibilityLabel?: string;
  className?: string;
  onPress: () => void;
  children?: ReactNode;
}): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={mergeClassNames(
        'h-11 flex-row items-center gap-2 rounded-full border border-border bg-card px-3 active:opacity-60',
        className,
      )}
    >
      {children}
      <Text
        maxFontSizeMultiplier={1.15}
        className="shrink text-center font-sans-semibold text-[14px] leading-[17px]"
      >
        {label}
      </Text>
    </Pressable>
  );
}
