/** Pairs of a fill and a content colour with a contrast of at least 4.5:1 in both schemes. */
export const STATUS_TONES = {
  neutral: { fillClass: 'bg-fill', contentTone: 'foreground' },
  accent: { fillClass: 'bg-accent-fill', contentTone: 'accent' },
  warning: { fillClass: 'bg-warning-fill', contentTone: 'warning' },
  danger: { fillClass: 'bg-danger-fill', contentTone: 'danger' },
} as const;

export type StatusTone = keyof typeof STATUS_TONES;
