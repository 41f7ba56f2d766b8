export function VisitWatcher(): null {
  return null;
}
