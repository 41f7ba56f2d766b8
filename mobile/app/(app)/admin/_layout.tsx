export { PlainStack as default } from '@/components/shell/plain-stack';

export const unstable_settings = { anchor: 'accounts' };
