export { QuestionnaireScreen as default } from '@/components/questionnaires/questionnaire-screen';
