import { NavigationRouteContext } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { sessionExpired, sessionSlice } from '../session/sessionSlice';
import { useDraftState } from './draftHooks';
import { draftsSlice } from './draftsSlice';

const createStore = () =>
  configureStore({ reducer: { drafts: draftsSlice.reducer, session: sessionSlice.reducer } });

function renderDraftState(store) {
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <NavigationRouteContext value={{ key: 'Calendar-1' }}>{children}</NavigationRouteContext>
    </Provider>
  );
  return renderHook(() => useDraftState('sheet', 'closed'), { wrapper });
}

async function openSheetAndRemount(store, beforeUnmount) {
  const { result, unmount } = await renderDraftState(store);
  await act(() => result.current[1]('open'));
  beforeUnmount?.();
  await unmount();
  return (await renderDraftState(store)).result.current[0];
}

test('the value outlives session expiry', async () => {
  const store = createStore();
  expect(await openSheetAndRemount(store, () => store.dispatch(sessionExpired()))).toBe('open');
});

test('the value does not outlive an ordinary unmount', async () => {
  expect(await openSheetAndRemount(createStore())).toBe('closed');
});
