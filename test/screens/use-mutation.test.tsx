import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createQueryClient } from '@/hooks/query-client';
import { useMutation } from '@/hooks/use-mutation';

function renderMutation(mutationFn: (input: unknown) => Promise<unknown>) {
  const client = createQueryClient();
  return renderHook(
    () => useMutation({ mutationFn, onError: () => undefined }),
    {
      wrapper: props => <QueryClientProvider client={client} {...props} />,
    },
  ).result;
}

it.each([
  ['once for no input', [undefined, undefined], 1],
  ['once for equal inputs', [{ name: 'Rose' }, { name: 'Rose' }], 1],
  ['for each changed input', [true, false, true], 3],
])('runs %s before the next render', async (_, inputs, expectedCount) => {
  const mutationFn = jest.fn().mockResolvedValue(null);
  const result = renderMutation(mutationFn);

  act(() => inputs.forEach(input => result.current.mutate(input)));
  await waitFor(() => expect(result.current.isSuccess).toBe(true));

  expect(mutationFn).toHaveBeenCalledTimes(expectedCount);
});

it('runs again with the same input after a failure', async () => {
  const result = renderMutation(
    jest.fn().mockRejectedValueOnce(new Error('ENOSPC')).mockResolvedValue(1),
  );
  act(() => result.current.mutate('Rose'));
  await waitFor(() => expect(result.current.isError).toBe(true));

  act(() => result.current.mutate('Rose'));

  await waitFor(() => expect(result.current.isSuccess).toBe(true));
});
