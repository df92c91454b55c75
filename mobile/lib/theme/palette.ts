const light = {
  page: '#F9FAFB',
  surface: '#FFFFFF',
  sunken: '#F3F4F6',
  line: '#E5E7EB',
  outline: '#8B93A1',
  ink: '#1F2937',
  muted: '#4B5563',
  hint: '#667080',
  primary: '#2563EB',
  'on-primary': '#FFFFFF',
  link: '#1D4ED8',
  'primary-soft': '#EFF6FF',
  'primary-tint': '#DBEAFE',
  success: '#166534',
  'success-soft': '#DCFCE7',
  warning: '#854D0E',
  'warning-soft': '#FEF9C3',
  caution: '#9A3412',
  'caution-soft': '#FFEDD5',
  danger: '#B91C1C',
  'danger-soft': '#FEE2E2',
  alert: '#DC2626',
  'bar-success': '#16A34A',
  'bar-warning': '#EAB308',
  'bar-caution': '#F97316',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#0B1120',
  surface: '#161E2E',
  sunken: '#232D3F',
  line: '#2E3A4E',
  outline: '#6B7890',
  ink: '#F1F5F9',
  muted: '#B4BFCF',
  hint: '#97A3B6',
  primary: '#2563EB',
  'on-primary': '#FFFFFF',
  link: '#93C5FD',
  'primary-soft': '#17264A',
  'primary-tint': '#1E3563',
  success: '#86EFAC',
  'success-soft': '#12351F',
  warning: '#FDE047',
  'warning-soft': '#3A2F0B',
  caution: '#FDBA74',
  'caution-soft': '#43230F',
  danger: '#FCA5A5',
  'danger-soft': '#45171A',
  alert: '#DC2626',
  'bar-success': '#22C55E',
  'bar-warning': '#EAB308',
  'bar-caution': '#F97316',
};

/** Every colour of the app. Tailwind offers each by name, as in `bg-surface` or `text-muted`. */
export const palettes = { light, dark };

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.06)' },
  bar: { boxShadow: '0 -2px 10px rgba(15, 23, 42, 0.07)' },
  floating: { boxShadow: '0 6px 24px rgba(15, 23, 42, 0.2)' },
};
