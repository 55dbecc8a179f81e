import { act, renderHook } from '@testing-library/react-native';

import { useAsyncAction } from './useAsyncAction';

test('a second call before the next render is ignored', async () => {
  const action = jest.fn(async () => {});
  const { result } = await renderHook(useAsyncAction);
  const { runAction } = result.current;
  await act(() => Promise.all([runAction(action), runAction(action)]));
  expect(action).toHaveBeenCalledTimes(1);
});

test('a successful retry clears the error', async () => {
  const { result } = await renderHook(useAsyncAction);
  await act(() => result.current.runAction(() => Promise.reject({ code: 'timeout' })));
  expect(result.current.error).toEqual({ code: 'timeout' });
  await act(() => result.current.runAction(async () => {}));
  expect(result.current.error).toBeNull();
});
