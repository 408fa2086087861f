/** Splits `text` into lowercase words without accents or punctuation. Works for any script. */
export function splitSearchWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // Removed rather than split on, so that "U.S." is "us" and "John's" is "johns".
      .replace(/[\u0300-\u036f.'’ʻ]/g, '')
      .split(/[^\p{L}\p{N}\p{M}]+/u)
      .filter(Boolean)
  )
}

const STOP_WORDS = new Set(['and', 'at', 'in', 'of', 'the'])

/** Keeps a last word, which may be the start of a longer one ("the" of "theater"). */
export function removeStopWords(queryWords: string[]): string[] {
  return queryWords.filter(
    (word, index) => !STOP_WORDS.has(word) || index === queryWords.length - 1,
  )
}

/** True when each query word is the prefix of some word, in any order. */
export function matchesAllWords(queryWords: string[], words: string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
}
