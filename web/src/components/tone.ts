import type { CSSProperties } from 'react';

export type Tone = 'success' | 'warning' | 'danger' | 'info';

export function toneColours(tone: Tone): CSSProperties {
  return { color: `var(--${tone})`, background: `var(--${tone}-tint)` };
}
