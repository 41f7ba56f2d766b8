export function VisitsTab(_props: { patientId: string }): null {
  return null;
}
