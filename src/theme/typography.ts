export const FONT_FAMILY = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  bold: 'IBMPlexSans_700Bold',
} as const

// The digits of IBM Plex Sans are tabular by default, so figures need no font feature.
export const TYPOGRAPHY = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 48, lineHeight: 54 },
  heading: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34 },
  subheading: { fontFamily: FONT_FAMILY.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 22 },
  footnote: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19 },
  footnoteMedium: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 19 },
  footnoteBold: { fontFamily: FONT_FAMILY.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
} as const

export type TextVariant = keyof typeof TYPOGRAPHY

const MAX_FONT_SCALE = 2
/** For text in a control of fixed width, such as a grid cell, a key or a tab. */
export const COMPACT_FONT_SCALE = 1.3

/** Variants that are already large scale less, as in the platforms' own type ramps. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'display') return 1.1
  return variant === 'heading' || variant === 'subheading' ? 1.4 : MAX_FONT_SCALE
}
