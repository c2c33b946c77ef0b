import type { UseMutationResult } from '@tanstack/react-query';
import type {
  ExportedFile,
  ExportOutcome,
  FileExporter,
} from '@/services/file-exchange';
import { showNotice } from '@/stores/notices';
import { useMutation } from './use-mutation';
import { useServices } from './use-services';

export interface ExportOptions {
  file: ExportedFile;
  savedNotice: string;
  /** Not called when the system's sheet is cancelled. */
  onExported?: () => void;
}

export function useExportFile({
  file,
  savedNotice,
  onExported,
}: ExportOptions): UseMutationResult<ExportOutcome, Error, keyof FileExporter> {
  const { fileExporter } = useServices();
  return useMutation({
    mutationFn: (method: keyof FileExporter) => fileExporter[method](file),
    onSuccess: (outcome, method) => {
      if (outcome === 'cancelled') return;
      onExported?.();
      if (method === 'saveFile') showNotice(savedNotice);
    },
  });
}
