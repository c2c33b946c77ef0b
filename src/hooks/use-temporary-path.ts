import { useEffect } from 'react';
import { showError } from '@/stores/notices';
import { useServices } from './use-services';

/** Deletes `path` when it changes or the screen closes. */
export function useTemporaryPath(path: string | undefined): void {
  const { fileSystem } = useServices();
  useEffect(() => {
    if (path === undefined) return;
    return () => void fileSystem.deletePath(path).catch(showError);
  }, [path, fileSystem]);
}
