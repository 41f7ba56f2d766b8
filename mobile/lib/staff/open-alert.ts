import { router } from 'expo-router';

export function openAlertScreen(alertId: string): void {
  router.push(`/staff/alert/${alertId}`);
}
