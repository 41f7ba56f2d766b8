import type { Visit } from '@telehf/domain/visits/schemas';
import type { Party } from '@telehf/domain/visits/states';
import { memo, type ReactElement, useEffect } from 'react';

import type { Ending } from '@/lib/call/engine';
import { useCall } from '@/lib/call/use-call';

import { Lobby } from './lobby';
import { Room } from './room';

interface AttendanceProps {
  visit: Visit;
  party: Party;
  /** Told on arrival too, since an address may claim a call that this page is not in. */
  onPresence(isInCall: boolean): void;
  onEnded(ending: Ending): void;
}

/** The preview and then the call, on the same open devices. Unmounting it hangs up and lets go of them. */
export const Attendance = memo(function Attendance({
  visit,
  party,
  onPresence,
  onEnded,
}: AttendanceProps): ReactElement {
  const { devices, call, join } = useCall(visit.id, party);
  const isInCall = call !== undefined;
  const ending = call?.view.ending;
  useEffect(() => onPresence(isInCall), [isInCall, onPresence]);
  useEffect(() => ending && onEnded(ending), [ending, onEnded]);
  if (call) return <Room visit={visit} party={party} devices={devices} call={call} />;
  return <Lobby visit={visit} party={party} devices={devices} onJoin={join} />;
});
