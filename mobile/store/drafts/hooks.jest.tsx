import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { credentialsChanged, sessionSlice } from '@/store/session';

import { draftsSlice } from '.';
import { useRecordId } from './hooks';

jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));

test('a save that is tried again after the lock has its first id, and a form opened anew has another', async () => {
  const store = configureStore({ reducer: combineSlices(sessionSlice, draftsSlice) });
  const holdToken = (token) =>
    act(() => store.dispatch(credentialsChanged({ token, account: { id: 'anna', role: 'assistant' } })));
  const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;

  async function saveAndLeave({ byLock }) {
    await holdToken('token');
    const { result, unmount } = renderHook(() => useRecordId('entry'), { wrapper });
    const id = await act(async () => result.current({ pulse: 70 }));
    if (byLock) await holdToken(null);
    unmount();
    return id;
  }

  const first = await saveAndLeave({ byLock: true });
  expect(await saveAndLeave({ byLock: false })).toBe(first);
  expect(await saveAndLeave({ byLock: false })).not.toBe(first);
});
