export { DisclaimerScreen as default } from '@/components/auth/disclaimer-screen';
