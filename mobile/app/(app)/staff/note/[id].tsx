export { NoteScreen as default } from '@/components/visits/note-screen';
