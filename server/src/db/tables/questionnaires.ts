export interface QuestionnaireTables {}
