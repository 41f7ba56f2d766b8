import { ASSIGNMENT_ROUTES } from '@telehf/domain/patients/routes';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import type { Services } from '../services';
import { lockAndAssign } from './assign';
import { moveAllPatients } from './move-all';

export function registerAssignment(app: App, { store }: Services): void {
  implement(app, ASSIGNMENT_ROUTES, {
    assignAssistant: ({ actor, params, body }) =>
      store.write((tx) => lockAndAssign(tx, actor, params.id, body.assistant_id)),
    moveAllPatients: async ({ actor, params, body }) => ({
      moved: await store.write((tx) => moveAllPatients(tx, actor, params.id, body.assistant_id)),
    }),
  });
}
