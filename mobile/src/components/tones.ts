import type { ColorRole } from '@/constants/theme';

/** Pairs of a fill and the text color that is legible on it. */
export const TONES = {
  neutral: { className: 'bg-inset', color: 'muted' },
  info: { className: 'bg-tint', color: 'on-tint' },
  surface: { className: 'bg-surface', color: 'on-tint' },
  action: { className: 'bg-action', color: 'on-action' },
  navy: { className: 'bg-navy', color: 'on-action' },
  success: { className: 'bg-success-fill', color: 'success' },
  warning: { className: 'bg-warning-fill', color: 'warning' },
  error: { className: 'bg-error-fill', color: 'error' },
} as const satisfies Record<string, { className: string; color: ColorRole }>;

export type Tone = keyof typeof TONES;
