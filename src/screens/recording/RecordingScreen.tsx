import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { RecorderPanel } from '@/components/recording/RecorderPanel';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ImportedPhoto } from '@/domain/photo';
import { getAspectRatio } from '@/domain/photo-image';
import { useEditorState } from '@/hooks/moments/use-moment-editor';
import { useRecorder } from '@/hooks/recording/use-recorder';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { StackScreenProps } from '@/navigation/routes';

export function RecordingScreen({
  navigation,
  route,
}: StackScreenProps<'Recording'>): ReactNode {
  const { momentId, isRecovery = false } = route.params;
  const state = useEditorState({ momentId });
  const recorder = useRecorder({
    momentId,
    onSaved: () => {
      if (isRecovery) {
        navigation.replace(state?.isNew ? 'MomentEditor' : 'MomentDetail', {
          momentId,
        });
      } else {
        navigation.goBack();
      }
    },
  });
  const photo = state?.form.photos[0];
  return (
    <Screen>
      <StackHeader
        title={state?.form.title.trim() || 'Tell it aloud'}
        dismissKind="cancel"
      />
      <RecorderPanel recorder={recorder}>
        {photo && <RecordingPhoto photo={photo} />}
      </RecorderPanel>
    </Screen>
  );
}

/** The whole photo, in the height that the controls leave. */
function RecordingPhoto({ photo }: { photo: ImportedPhoto }): ReactNode {
  const { height } = useWindowDimensions();
  const maxHeight = height * (useIsShortWindow() ? 0.22 : 0.34);
  const aspectRatio = getAspectRatio(photo);
  return (
    <View
      className="w-full self-center"
      style={{ aspectRatio, maxWidth: maxHeight * aspectRatio }}
    >
      <PhotoImage
        photo={photo}
        size="full"
        className="h-full w-full rounded-card"
      />
    </View>
  );
}
