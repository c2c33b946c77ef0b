import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { CancelledError, type TaskOptions } from '@/lib/cancellation';
import { useKeepAwake } from './use-keep-awake';
import { useMutation } from './use-mutation';

export type Task<Input, Output> = UseMutationResult<Output, Error, Input> & {
  progress: number;
  cancel: () => void;
};

/**
 * A mutation with progress and Cancel, which also stops when the screen closes.
 * The screen shows `error` itself; a cancelled task returns to idle.
 */
export function useTask<Input, Output>(
  run: (input: Input, options: TaskOptions) => Promise<Output>,
): Task<Input, Output> {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState(0);
  const mutation = useMutation<Output, Error, Input>({
    mutationFn: input => {
      controllerRef.current = new AbortController();
      setProgress(0);
      return run(input, {
        signal: controllerRef.current.signal,
        onProgress: setProgress,
      });
    },
    onError: () => undefined,
  });
  const { error, reset } = mutation;
  // A task can take minutes, and a phone that locks suspends the app.
  useKeepAwake(mutation.isPending);

  useEffect(() => {
    if (error instanceof CancelledError) reset();
  }, [error, reset]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    ...mutation,
    progress,
    cancel: () => controllerRef.current?.abort(),
  };
}
