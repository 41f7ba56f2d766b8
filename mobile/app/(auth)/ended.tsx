export { EndedScreen as default } from '@/components/auth/ended-screen';
