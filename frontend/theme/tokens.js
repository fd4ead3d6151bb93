export const colors = {
  ink: '#111111',
  body: '#374151',
  muted: '#666666',
  onInk: '#FFFFFF',
  onInkMuted: '#D1D5DB',

  canvas: '#F5F5F5',
  card: '#FFFFFF',
  field: '#F9FAFB',
  hairline: '#F3F4F6',
  border: '#E5E7EB',
  // For handles, dashed outlines and pale icons; too light for text.
  faint: '#C4C9D1',
  scrim: 'rgba(17, 17, 17, 0.45)',

  link: '#2563EB',
  route: '#2563EB',
  star: '#F59E0B',
  danger: '#B42318',
  pickup: '#22C55E',
  dropoff: '#EF4444',
};

/** Colour is kept for status. Each tone is a fill and a text colour that reads on it and on white. */
export const tones = {
  done: { fill: '#D1FAE5', text: '#065F46' },
  good: { fill: '#DCFCE7', text: '#166534' },
  waiting: { fill: '#DBEAFE', text: '#1E40AF' },
  warning: { fill: '#FEF9C3', text: '#854D0E' },
  bad: { fill: '#FEE2E2', text: '#991B1B' },
  ended: { fill: '#FFEDD5', text: '#9A3412' },
  neutral: { fill: colors.hairline, text: colors.body },
  ink: { fill: colors.ink, text: colors.onInk },
};

export const avatarTones = [
  tones.waiting,
  tones.done,
  tones.ended,
  tones.warning,
  { fill: '#FCE7F3', text: '#9D174D' },
  { fill: '#CFFAFE', text: '#155E75' },
];

export const type = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', color: colors.ink },
  hero: { fontSize: 24, lineHeight: 30, fontWeight: '800', color: colors.ink },
  header: { fontSize: 22, lineHeight: 28, fontWeight: '800', color: colors.ink },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700', color: colors.ink },
  row: { fontSize: 15, lineHeight: 20, fontWeight: '700', color: colors.ink },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600', color: colors.ink },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400', color: colors.body },
  meta: { fontSize: 12, lineHeight: 16, fontWeight: '400', color: colors.muted },
  eyebrow: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    color: colors.muted,
  },
};

export const radius = { tag: 6, inset: 10, small: 12, card: 16, dialog: 24, sheet: 28, pill: 999 };

export const space = { xs: 4, sm: 8, md: 12, card: 14, gutter: 16, sheet: 20, xl: 24, xxl: 32 };

export const size = { touch: 44, control: 56, column: 560 };

export const shadows = {
  soft: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)' },
};

/** Keeps content in a centred column on a wide browser. */
export const column = { width: '100%', maxWidth: size.column, alignSelf: 'center' };

/** Where each kind of arrival starts from. */
export const motion = {
  ms: 180,
  arrivals: {
    fade: { opacity: 0 },
    drop: { offset: -12 },
    lift: { offset: 12 },
    rise: { offset: 48 },
  },
};
