const ELLIPSIS = '…'

/** Upper bounds for the advance widths of IBM Plex Sans, in em. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ ijl.,:;'’!|]/, 0.31],
  [/[frtI()/·-]/, 0.43],
  [/[mwMW@%&…]/, 0.95],
  [/[a-z\d]/, 0.6],
  [/[!-~à-ÿ−]/, 0.73],
  // Other scripts come from a system font. Ideographs are 1 em wide.
  [/^[\u0000-\uffff]$/, 1.05],
]
const EMOJI_WIDTH = 1.4

function estimateWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? EMOJI_WIDTH
}

/** SVG text does not truncate by itself and cannot be measured before it is drawn. */
export function truncateText(text: string, fontSize: number, maxWidth: number): string {
  const maxEm = maxWidth / fontSize
  let widthEm = 0
  let fittingText = ''
  for (const character of text) {
    widthEm += estimateWidth(character)
    if (widthEm > maxEm) return fittingText.trimEnd() + ELLIPSIS
    if (widthEm + estimateWidth(ELLIPSIS) <= maxEm) fittingText += character
  }
  return text
}
