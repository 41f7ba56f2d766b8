import { NOTE_ROUTES } from '@telehf/domain/notes/routes';

import type { App } from '../http/app';
import { implement } from '../http/implement';
import { lockPatient } from '../patients/access';
import { lockOwnerOf } from '../patients/lock-owner';
import type { Services } from '../services';
import { describeNote } from './read';
import { addNote, amendNote } from './write';

export function registerNotes(app: App, { store, clock }: Services): void {
  implement(app, NOTE_ROUTES, {
    addNote: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const patient = await lockPatient(tx, params.id, actor);
        return describeNote(tx.db, await addNote(tx, patient, body, { created_by: actor.id, created_at: clock.now() }));
      }),
    amendNote: ({ actor, params, body }) =>
      store.write(async (tx) => {
        const patient = await lockOwnerOf(tx, 'notes', params.id, actor);
        await amendNote(tx, patient, params.id, body, { created_by: actor.id, created_at: clock.now() });
        return describeNote(tx.db, params.id);
      }),
  });
}
