import type { Colour } from './theme';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

/** A pastel ground with dark text of the same hue. */
export const TONES: Record<Tone, { ground: string; ink: Colour }> = {
  neutral: { ground: 'bg-subtle', ink: 'muted' },
  info: { ground: 'bg-info-soft', ink: 'info' },
  success: { ground: 'bg-success-soft', ink: 'success' },
  warning: { ground: 'bg-warning-soft', ink: 'warning' },
  danger: { ground: 'bg-danger-soft', ink: 'danger' },
};
