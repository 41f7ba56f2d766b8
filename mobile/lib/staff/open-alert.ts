import { navigate } from '@/lib/navigation';

export function openAlertScreen(alertId: string): void {
  navigate('Alert', { id: alertId });
}
