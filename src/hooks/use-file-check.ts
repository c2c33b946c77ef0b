import { UserFacingError } from '@/domain/errors';
import type { TaskOptions } from '@/lib/cancellation';
import { useMutation } from './use-mutation';
import { useServices } from './use-services';
import { useTask, type Task } from './use-task';
import { useTemporaryPath } from './use-temporary-path';

export interface FileCheck<Output> {
  pickFile: () => void;
  /** Takes the file with which the system opened the app. */
  openFile: (url: string) => void;
  isPicking: boolean;
  /** Reads the file. The screen shows its `error` itself. */
  check: Task<string, Output>;
}

/** The file's copy lives until another is picked or the screen closes. */
export function useFileCheck<Output>(
  readFile: (path: string, options: TaskOptions) => Promise<Output>,
): FileCheck<Output> {
  const { filePicker } = useServices();
  const check = useTask(readFile);
  const pick = useMutation({
    mutationFn: async (url: string | null) =>
      url === null
        ? (await filePicker.pickFile('any'))?.path
        : filePicker.importOpenedFile(url).catch(rethrowOpenError),
    onSuccess: path => {
      if (path !== undefined) check.mutate(path);
    },
  });
  useTemporaryPath(pick.data);
  return {
    pickFile: () => pick.mutate(null),
    openFile: pick.mutate,
    isPicking: pick.isPending,
    check,
  };
}

function rethrowOpenError(error: unknown): never {
  throw new UserFacingError(
    `importOpenedFile failed: ${String(error)}`,
    'That file couldn’t be opened. Check that this phone has free space, save the file to it, then choose it here.',
  );
}
