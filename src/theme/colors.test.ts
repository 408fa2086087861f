import { darkColors, lightColors, TONES } from './colors'

const MIN_TEXT_CONTRAST = 4.5

// The relative luminance of WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  )
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...listPairs(
    ['text', 'textMuted', 'accent', 'secondary', 'warning', 'danger'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...listPairs(['onGradient', 'onGradientMuted'], ['gradientStart', 'gradientEnd']),
  { foreground: 'onInverseMuted', background: 'inverseSurface' },
  { foreground: 'accentMuted', background: 'text' },
]

it.each([
  ['light', lightColors],
  ['dark', darkColors],
])('keeps a text contrast of 4.5 in the %s theme', (_themeName, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ({ foreground, background }) =>
      calculateContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  )

  expect(failingPairs).toEqual([])
})
