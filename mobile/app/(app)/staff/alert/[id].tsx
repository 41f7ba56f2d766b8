export { AlertScreen as default } from '@/components/staff/alert-review';
