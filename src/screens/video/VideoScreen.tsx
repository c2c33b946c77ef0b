import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { StackHeader } from '@/components/ui/StackHeader';
import { TaskStatus } from '@/components/ui/TaskStatus';
import { ArtworkExporter } from '@/components/video/ArtworkExporter';
import { VideoOptions } from '@/components/video/VideoOptions';
import { VideoResult } from '@/components/video/VideoResult';
import type { VideoShape } from '@/domain/video/video-format';
import { useActiveStory } from '@/hooks/stories/use-active-story';
import { useConfirmLeave } from '@/hooks/use-confirm-leave';
import { useMakeVideo } from '@/hooks/video/use-make-video';
import { useVideoSource } from '@/hooks/video/use-video-source';
import type { VideoRequest } from '@/lib/video/make-video';
import type { StackScreenProps } from '@/navigation/routes';

const LEAVE_QUESTION = {
  title: 'Leave without the video?',
  message:
    'It hasn’t been saved or shared, so you would have to make it again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function VideoScreen({
  route: { params },
}: StackScreenProps<'Video'>): ReactNode {
  const { name: storyName } = useActiveStory();
  const [shape, setShape] = useState<VideoShape>(
    params.isSingleMoment ? 'portrait' : 'landscape',
  );
  const [isExported, setIsExported] = useState(false);
  const { task, artworkJob } = useMakeVideo();
  const request = { ...params, storyName, shape };
  useConfirmLeave(
    task.isPending || (task.isSuccess && !isExported),
    undefined,
    LEAVE_QUESTION,
  );

  return (
    <Screen>
      {artworkJob && <ArtworkExporter job={artworkJob} />}
      <View className="flex-1 bg-background">
        <StackHeader
          title={params.isSingleMoment ? 'Send as a video' : 'Save as video'}
        />
        {task.isIdle && (
          <SetupStep
            request={request}
            onShapeChange={setShape}
            onSubmit={() => task.mutate(request)}
          />
        )}
        {(task.isPending || task.isError) && (
          <TaskStatus
            task={task}
            title="Making your video"
            message="A long one takes several minutes. Please keep Heartwood open."
            errorTitle="The video couldn’t be made"
          />
        )}
        {task.isSuccess && (
          <VideoResult
            file={task.data}
            onExported={() => setIsExported(true)}
          />
        )}
      </View>
    </Screen>
  );
}

interface SetupStepProps {
  request: VideoRequest;
  onShapeChange: (shape: VideoShape) => void;
  onSubmit: () => void;
}

function SetupStep({
  request: { shape, ...subject },
  ...handlers
}: SetupStepProps): ReactNode {
  const navigation = useNavigation();
  const source = useVideoSource(subject);
  if (source?.kind === 'ready') {
    return <VideoOptions source={source} shape={shape} {...handlers} />;
  }
  return (
    <ScreenBody>
      {source ? (
        <EmptyState
          icon={Clapperboard}
          title="This can’t be one video"
          message={source.userMessage}
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <>
          <Skeleton className="my-9 aspect-video" />
          <Skeleton className="h-32" />
        </>
      )}
    </ScreenBody>
  );
}
