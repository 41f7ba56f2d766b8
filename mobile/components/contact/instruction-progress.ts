import type { Instruction } from '@telehf/domain/contact/schemas';

import type { Look } from '@/components/ui/pill';
import { formatShortDate, formatTime } from '@/lib/format';
import { i18n } from '@/lib/i18n';

const LOOKS = {
  read: { tone: 'success', icon: 'check-circle' },
  readThoughWithdrawn: { tone: 'danger', icon: 'alert-circle' },
  withdrawn: { tone: 'neutral', icon: 'slash' },
  delivered: { tone: 'info', icon: 'check' },
  sent: { tone: 'warning', icon: 'clock' },
} satisfies Record<string, Look>;

function stateOf({ read_at, withdrawn_at, delivered_at, created_at }: Instruction): [keyof typeof LOOKS, string] {
  if (read_at) return [withdrawn_at ? 'readThoughWithdrawn' : 'read', read_at];
  if (withdrawn_at) return ['withdrawn', withdrawn_at];
  return delivered_at ? ['delivered', delivered_at] : ['sent', created_at];
}

export function describeProgress(instruction: Instruction): Look & { label: string } {
  const [state, at] = stateOf(instruction);
  return {
    ...LOOKS[state],
    label: i18n.t(`instructions.state.${state}`, { time: `${formatShortDate(at)}, ${formatTime(at)}` }),
  };
}
