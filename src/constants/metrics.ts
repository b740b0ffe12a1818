import type { TextStyle } from 'react-native';

export const SPACE = { gutter: 20, inset: 16, gap: 12, tight: 8, hair: 4 };

export const RADIUS = { header: 30, form: 20, card: 18, input: 14, pill: 999 };

export const TOUCH_SIZE = 44;
export const HEADER_OVERLAP = 16;
export const TAB_BAR_HEIGHT = 70;

export const TYPE = {
  title: { fontSize: 26, fontWeight: '800', letterSpacing: -0.5 },
  section: { fontSize: 18, fontWeight: '700' },
  row: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  meta: { fontSize: 12, lineHeight: 17 },
  caption: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  digits: { fontFamily: 'Nunito-Bold', fontSize: 16 },
} satisfies Record<string, TextStyle>;
