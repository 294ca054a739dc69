export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  subheading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
};
