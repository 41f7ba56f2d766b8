export { EditEntryScreen as default } from '@/components/vitals/edit-entry-screen';
