import { routes } from '../route';
import { amendmentBody, newNoteBody, note } from './schemas';

const WRITE = { method: 'POST', roles: ['specialist', 'assistant'], about: 'one patient', reply: note } as const;

export const NOTE_ROUTES = routes({
  addNote: { ...WRITE, path: '/patients/:id/notes', body: newNoteBody },
  amendNote: { ...WRITE, path: '/notes/:id/amend', body: amendmentBody },
});
