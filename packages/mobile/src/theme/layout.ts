// Spacing, radii, type and shadows, which both themes share.
import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;

export const RADII = { s: 8, m: 12, l: 16, xl: 22 } as const;

export const TOUCH_TARGET_PT = 44;

export const FLOATING_SHADOW = '0 2px 10px rgba(0, 0, 0, 0.16)';

export const TYPOGRAPHY = {
  headline: { fontSize: 44, fontWeight: '700', letterSpacing: -1 },
  display: { fontSize: 32, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, fontWeight: '700' },
  list: { fontSize: 17, fontWeight: '400' },
  body: { fontSize: 16, fontWeight: '600' },
  paragraph: { fontSize: 15, fontWeight: '400', lineHeight: 21 },
  section: {
    fontSize: 13,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  secondary: { fontSize: 13, fontWeight: '500', lineHeight: 18 },
  caption: { fontSize: 11, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
