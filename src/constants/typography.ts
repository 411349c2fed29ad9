export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  serif: 'SourceSerif4_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONT.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
