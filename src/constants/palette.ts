const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  ink: '#111827',
  muted: '#6B7280',
  fill: '#2563EB',
  fillPanel: '#1D4ED8',
  onFill: '#FFFFFF',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  danger: '#DC2626',
  dangerFill: '#DC2626',
  caution: '#92400E',
  cautionTint: '#FEF3C7',
  rule: '#D1D5DB',
  track: '#E5E7EB',
  outline: '#868E9C',
  scrim: 'rgba(15, 23, 42, 0.6)',
  shadow: '0 2px 10px rgba(15, 23, 42, 0.08)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  ink: '#F9FAFB',
  muted: '#9CA3AF',
  accent: '#60A5FA',
  accentTint: '#1D3658',
  danger: '#F97373',
  caution: '#FCD34D',
  cautionTint: '#3B2F14',
  rule: '#4B5563',
  track: '#334155',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: '0 2px 10px rgba(0, 0, 0, 0.3)',
};

export const PALETTES = { light, dark };

/** Colours for timers and intervals; each stands out on both light and dark cards. */
export const SWATCHES = {
  Blue: '#3B82F6',
  Teal: '#0D9488',
  Green: '#16A34A',
  Olive: '#65A30D',
  Amber: '#D97706',
  Orange: '#EA580C',
  Red: '#EF4444',
  Pink: '#EC4899',
  Violet: '#8B5CF6',
  Slate: '#7C8AA0',
} as const;
