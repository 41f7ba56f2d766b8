export function NotificationPlanner(): null {
  return null;
}
