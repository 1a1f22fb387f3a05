/** Foreground and background pairs for badges, callouts and status illustrations. */
export const TONES = {
  neutral: { color: 'muted', backgroundClassName: 'bg-surface-muted' },
  accent: { color: 'accent', backgroundClassName: 'bg-accent-tint' },
  success: { color: 'success', backgroundClassName: 'bg-success-tint' },
  warning: { color: 'warning', backgroundClassName: 'bg-warning-tint' },
  danger: { color: 'danger', backgroundClassName: 'bg-danger-tint' },
  info: { color: 'info', backgroundClassName: 'bg-info-tint' },
} as const;

export type Tone = keyof typeof TONES;
