export { NewStaffScreen as default } from '@/components/admin/new-staff-screen';
