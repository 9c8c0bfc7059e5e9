export const TEXT_COLOURS = {
  ink: 'text-ink',
  muted: 'text-muted',
  'on-accent': 'text-on-accent',
  surface: 'text-surface',
  info: 'text-info',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  paper: 'text-paper',
  pen: 'text-pen',
};
export type TextColour = keyof typeof TEXT_COLOURS;

/** What a tinted part means. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { ground: string; colour: TextColour }> = {
  neutral: { ground: 'bg-subtle', colour: 'muted' },
  info: { ground: 'bg-info-tint', colour: 'info' },
  success: { ground: 'bg-success-tint', colour: 'success' },
  warning: { ground: 'bg-warning-tint', colour: 'warning' },
  danger: { ground: 'bg-danger-tint', colour: 'danger' },
};
