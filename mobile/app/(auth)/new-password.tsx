export { NewPasswordScreen as default } from '@/components/auth/new-password-screen';
