export { TodayScreen as default } from '@/components/patient/today-screen';
