export { PasswordScreen as default } from '@/components/settings/password-screen';
