export { AccountsScreen as default } from '@/components/admin/accounts-screen';
