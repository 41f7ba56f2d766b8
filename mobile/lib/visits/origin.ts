import type { Destination } from '@/lib/navigation';
import type { CallOrigin } from '@/lib/navigation/screens';

/** Of a screen's parameters, those that go on to the next step of a call. */
export function originOf({ task, alert, patient }: CallOrigin): CallOrigin {
  return { ...(task && { task }), ...(alert && { alert }), ...(patient && { patient }) };
}

/** Where a call began, for when a reload has left no screen behind it. */
export function placeOf({ task, alert, patient }: CallOrigin): Destination {
  if (alert) return ['Alert', { id: alert }];
  if (task) return 'Tasks';
  return patient ? ['Patient', { id: patient }] : 'Agenda';
}
