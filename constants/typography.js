/** Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family. */
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.2 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 25 },
  button: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  paragraph: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 12, lineHeight: 16 },
};

/** Large styles scale less than body text, so that a single word still fits a 320-point screen. */
export const MAX_FONT_SCALE = {
  figure: 1.25,
  title: 1.3,
  heading: 1.6,
  inlineIcon: 1.6,
  default: 2,
};
