import { splitSearchWords } from '../format/searchText'
import type { Level } from '../model/course'

/** Tested in order against the lowercase words of the name, joined by spaces. */
const LEVEL_PATTERNS: [Level, RegExp][] = [
  // Schools weight Pre-AP and Pre-IB as Honors.
  ['honors', /\bpre ?(ap|ib)\b/],
  ['ap', /\b(ap|advanced placement)\b/],
  ['ap', /\bap(ush|wh|hg|es|csa|csp|bio|calc|chem|euro|gov|lang|lit|psych|stats?)\b/],
  // "Algebra IB" is the second half of Algebra I, so a trailing IB does not count there.
  ['ib', /^ib\b|\b(hl|sl)\b|international baccalaureate|^(?!alg).* ib\b/],
  ['dual', /\bdual\b(?! (sports?|immersion|language))|concurrent enrollment|^de\b| de$/],
  ['honors', /\b(honou?rs?|hons?|hnrs|hn|h)\b|\dh$/],
]

/** Suggests the level that a typed class name implies: "AP Bio", "Chem H", "DE English". */
export function inferLevel(name: string): Level {
  const text = splitSearchWords(name).join(' ')
  return LEVEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'regular'
}
