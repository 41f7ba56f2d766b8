import { MINUTE } from '@telehf/domain/time';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';

import { useOpenCall } from '@/lib/navigation';
import { lockSession, refreshAccount } from '@/store/account';

import { IdleLock } from './idle-lock';

jest.mock('@/lib/navigation', () => ({ useOpenCall: jest.fn() }));
jest.mock('@/store/core', () => ({ useAppDispatch: () => mockDispatch }));
jest.mock('@/store/session', () => ({ useAccount: () => ({ session_expires_at: '2027-04-09T09:00:00Z' }) }));
jest.mock('@/store/account', () => ({ lockSession: jest.fn(), refreshAccount: jest.fn() }));

const mockDispatch = jest.fn();
const pass = (duration: number) => act(() => jest.advanceTimersByTime(duration));

function open(call?: ReturnType<typeof useOpenCall>) {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.mocked(useOpenCall).mockReturnValue(call);
  render(
    <IdleLock>
      <Text>Patients</Text>
    </IdleLock>,
  );
}

afterEach(() => jest.useRealTimers());

test.each(['touchStart', 'change'])('a %s anywhere starts the 15 minutes again', (event) => {
  open();
  pass(14 * MINUTE);
  fireEvent(screen.getByText('Patients'), event);
  pass(14 * MINUTE);
  expect(lockSession).not.toHaveBeenCalled();
  expect(refreshAccount).toHaveBeenCalledTimes(1);
  pass(MINUTE);
  expect(lockSession).toHaveBeenCalled();
});

test('it locks on returning from the background, where no timer ran', () => {
  open();
  jest.setSystemTime(Date.now() + 20 * MINUTE);
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  expect(lockSession).toHaveBeenCalled();
});

test('a call is never idle, and keeps the session alive', () => {
  open({ id: '1', joined: 'yes' });
  pass(40 * MINUTE);
  expect(lockSession).not.toHaveBeenCalled();
  expect(refreshAccount).toHaveBeenCalledTimes(40);
});
