export { EnrolScreen as default } from '@/components/admin/enrol-screen';
