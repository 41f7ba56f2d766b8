export function QuestionnairesTab(_props: { patientId: string }): null {
  return null;
}
