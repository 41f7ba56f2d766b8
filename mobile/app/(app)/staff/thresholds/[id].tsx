export { ThresholdsScreen as default } from '@/components/staff/thresholds-screen';
