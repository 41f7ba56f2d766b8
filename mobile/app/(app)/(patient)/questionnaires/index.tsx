export { AnsweredScreen as default } from '@/components/questionnaires/answered-screen';
