export { PatientsScreen as default } from '@/components/staff/patients-screen';
