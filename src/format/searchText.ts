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

/** True when each query word is the prefix of some word, in any order. */
export function matchesAllWords(queryWords: string[], words: string[]): boolean {
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)))
}
