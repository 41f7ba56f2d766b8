import { toLocalDate } from '@/lib/format';
import { useAppSelector } from '@/store/core';

/** What the device's own clock shows at the server's `now`, since that is the clock that reminders follow. */
export function useWallClock(now: number): { date: string; deviceNow: number } {
  const deviceNow = now - useAppSelector((state) => state.device.clockOffset);
  return { date: toLocalDate(deviceNow), deviceNow };
}
