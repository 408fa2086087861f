const sharedColors = {
  borderStrong: '#7F9692',
  onGradient: '#FFFFFF',
  onGradientMuted: '#E0F5F0',
  /** Translucent layers over the gradient. */
  gradientHighlight: 'rgba(255, 255, 255, 0.08)',
  gradientBorder: 'rgba(255, 255, 255, 0.24)',
  gradientShade: 'rgba(0, 0, 0, 0.2)',
  /** A solid surface over the gradient, and its content. */
  inverseSurface: '#FFFFFF',
  onInverse: '#074B4B',
  onInverseMuted: '#526865',
  logoTassel: '#F7C95C',
  controlThumb: '#FFFFFF',
}

export const lightColors = {
  ...sharedColors,
  background: '#F3F7F6',
  surface: '#FFFFFF',
  surfaceMuted: '#EBF2F0',
  border: '#DCE7E4',
  text: '#102B29',
  textMuted: '#526865',
  accent: '#0A7568',
  accentMuted: '#DCF1EC',
  onAccent: '#FFFFFF',
  secondary: '#4C57C5',
  secondaryMuted: '#E9EBFB',
  warning: '#8A5200',
  warningMuted: '#FDF1DC',
  danger: '#B42318',
  dangerMuted: '#FDECEA',
  gradientStart: '#0B786A',
  gradientEnd: '#074B4B',
  backdrop: 'rgba(6, 24, 22, 0.55)',
  shadow: 'rgba(16, 43, 41, 0.18)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0B1514',
  surface: '#152321',
  surfaceMuted: '#1D2F2C',
  border: '#263A37',
  text: '#E8F2F0',
  textMuted: '#9AB0AC',
  accent: '#4FD1B9',
  accentMuted: '#153A35',
  onAccent: '#06231F',
  secondary: '#A3ACFF',
  secondaryMuted: '#252A4D',
  warning: '#F5BC66',
  warningMuted: '#352A16',
  danger: '#FF9A90',
  dangerMuted: '#3B1F1D',
  gradientStart: '#0F6257',
  gradientEnd: '#0A3535',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.55)',
}

interface ColorPair {
  foreground: ColorName
  background: ColorName
}

/** The text and fill pairs of buttons, tags and notices. */
export const TONES = {
  primary: { foreground: 'onAccent', background: 'accent' },
  accent: { foreground: 'accent', background: 'accentMuted' },
  secondary: { foreground: 'secondary', background: 'secondaryMuted' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  danger: { foreground: 'danger', background: 'dangerMuted' },
  inverse: { foreground: 'onInverse', background: 'inverseSurface' },
} as const satisfies Record<string, ColorPair>

export type Tone = keyof typeof TONES
