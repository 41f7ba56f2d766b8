export { WorkListScreen as default } from '@/components/staff/work-list-screen';
