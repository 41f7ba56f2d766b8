export function RemindersTab(_props: { patientId: string }): null {
  return null;
}
