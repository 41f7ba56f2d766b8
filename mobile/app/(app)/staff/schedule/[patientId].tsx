export { ScheduleScreen as default } from '@/components/visits/schedule-screen';
