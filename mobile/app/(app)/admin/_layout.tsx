export { PlainStack as default } from '@/components/shell/plain-stack';
