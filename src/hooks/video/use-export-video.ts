import type { VideoFile } from '@/lib/video/make-video';
import { showNotice } from '@/stores/notices';
import { useMutation } from '../use-mutation';
import { useServices } from '../use-services';

type ExportMethod = 'saveFile' | 'shareFile';

/** `onExported` is not called when the system's sheet is cancelled. */
export function useExportVideo(
  { path }: VideoFile,
  onExported: () => void,
): {
  exportVideo: (method: ExportMethod) => void;
  pendingMethod: ExportMethod | null;
} {
  const { fileExporter } = useServices();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (method: ExportMethod) =>
      fileExporter[method]({ path, mimeType: 'video/mp4' }),
    onSuccess: (outcome, method) => {
      if (outcome === 'cancelled') return;
      onExported();
      if (method === 'saveFile') showNotice('Your video is saved.');
    },
  });
  return { exportVideo: mutate, pendingMethod: isPending ? variables : null };
}
