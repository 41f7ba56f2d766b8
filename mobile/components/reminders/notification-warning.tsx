export function NotificationWarning(): null {
  return null;
}
