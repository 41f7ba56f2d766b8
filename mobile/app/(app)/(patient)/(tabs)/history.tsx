export { HistoryScreen as default } from '@/components/vitals/history-screen';
