import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 4, control: 10, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 52,
  floatingButton: 56,
  /** Bottom padding that keeps a list's last row clear of the floating button. */
  floatingButtonClearance: 88,
  listPaneWidth: 390,
  maxContentWidth: 720,
  maxDialogWidth: 520,
  twoPaneMinWidth: 768,
} as const;

/** Text follows the system's font scale up to this factor. */
export const MAX_FONT_SCALE = 2;

export const fonts = {
  regular: 'Cairo-Regular',
  semiBold: 'Cairo-SemiBold',
  bold: 'Cairo-Bold',
} as const;

/** Line heights are explicit because Cairo's own leave room for Arabic script. */
export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 30 },
  subtitle: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(6, 40, 42, 0.14)' },
  floating: { boxShadow: '0 4px 12px rgba(6, 40, 42, 0.3)' },
} as const;
