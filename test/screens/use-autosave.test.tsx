import { renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { useAutosave } from '@/hooks/use-autosave';

afterEach(() => jest.useRealTimers());

it('leaves no timer running after unmounting with a pending change', () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const storeValues = async () => {};
  const { result, unmount } = renderHook(() => {
    const form = useForm({ defaultValues: { title: '' } });
    useAutosave(form, storeValues);
    return form;
  });
  result.current.setValue('title', 'Whit');
  result.current.setValue('title', 'Whitby');

  unmount();

  expect(jest.getTimerCount()).toBe(0);
});
