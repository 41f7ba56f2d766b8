export { PatientScreen as default } from '@/components/staff/patient-screen';
