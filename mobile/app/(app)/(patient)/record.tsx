export { RecordScreen as default } from '@/components/vitals/record-screen';
