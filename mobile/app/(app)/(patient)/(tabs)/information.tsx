export { InformationScreen as default } from '@/components/information/information-screen';
