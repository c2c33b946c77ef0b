import {
  // eslint-disable-next-line no-restricted-imports -- This module is the guard.
  useMutation as useUnguardedMutation,
  type UseMutateFunction,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * TanStack Query's `useMutation`, guarded against a double tap: `mutate` ignores a call
 * whose input equals the previous call's, until that call's outcome has been rendered.
 * Disabling a button by `isPending` is not enough, since both taps can precede the render.
 */
export function useMutation<Output = unknown, Failure = Error, Input = void>(
  options: UseMutationOptions<Output, Failure, Input>,
): UseMutationResult<Output, Failure, Input> {
  const mutation = useUnguardedMutation(options);
  const { mutate: mutateUnguarded, isPending } = mutation;
  const activeCallRef = useRef<{ input: unknown }>(null);

  // No dependency list: a fast mutation can settle without a pending render.
  useLayoutEffect(() => {
    if (!isPending) activeCallRef.current = null;
  });

  const mutate = useCallback<UseMutateFunction<Output, Failure, Input>>(
    (...parameters) => {
      const call = { input: parameters[0] };
      if (isEqual(activeCallRef.current, call)) return;
      activeCallRef.current = call;
      mutateUnguarded(...parameters);
    },
    [mutateUnguarded],
  );
  return { ...mutation, mutate };
}
