import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

export function useOpenMicrophoneSettings(): () => void {
  const { voiceRecorder } = useServices();
  return useMutation({ mutationFn: () => voiceRecorder.openSystemSettings() })
    .mutate;
}
