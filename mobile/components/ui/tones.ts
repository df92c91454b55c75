import type { TextTone } from './Text';

/** A soft fill with the text colour that reads on it. */
export const tones = {
  neutral: { fill: 'bg-sunken', text: 'muted' },
  primary: { fill: 'bg-primary-soft', text: 'link' },
  success: { fill: 'bg-success-soft', text: 'success' },
  warning: { fill: 'bg-warning-soft', text: 'warning' },
  caution: { fill: 'bg-caution-soft', text: 'caution' },
  danger: { fill: 'bg-danger-soft', text: 'danger' },
} satisfies Record<string, { fill: string; text: TextTone }>;

export type Tone = keyof typeof tones;
