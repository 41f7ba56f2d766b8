import type { Look } from '@/components/ui/pill';

export const UNSENT_LOOKS: Record<'pending' | 'refused', Look> = {
  pending: { tone: 'warning', icon: 'clock' },
  refused: { tone: 'danger', icon: 'x-circle' },
};
