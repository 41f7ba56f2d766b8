export { AgendaScreen as default } from '@/components/visits/agenda-screen';
