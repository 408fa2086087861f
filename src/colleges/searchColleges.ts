import { removeStopWords, splitSearchWords } from '../format/searchText'
import type { College } from '../model/college'
import { getStateName } from './usStates'

/** In `nameText` and `fullText` a space precedes each word, so `includes` matches word prefixes. */
interface SearchEntry {
  college: College
  /** The name and each alias, without spaces and stop words. */
  nameKeys: string[]
  stateCode: string
  nameText: string
  fullText: string
}

// Normalizing costs far more than matching, so it runs once per college.
const entryCache = new WeakMap<College, SearchEntry>()

function prefixWords(words: string[]): string {
  return ` ${words.join(' ')}`
}

/** "A&M" is also typed "AM" or "A and M", "St." is also "Saint", and a hyphen may be left out. */
function listSpellings(name: string): string[] {
  const spellings = [
    name,
    name.replace(/[&-]/g, ''),
    name.replace('&', ' and '),
    name.replace(/\bSt\./, 'Saint'),
    name.replace(/\bSaint\b/, 'St'),
  ]
  return [...new Set(spellings)]
}

function createEntry(college: College): SearchEntry {
  const names = [college.name, ...(college.builtIn ? college.aliases : [])]
  const nameWordLists = names.flatMap(listSpellings).map(splitSearchWords)
  const nameText = prefixWords(nameWordLists.flat())
  const location = [college.builtIn ? college.city : '', college.state, getStateName(college.state)]
  return {
    college,
    nameKeys: nameWordLists.map((words) => removeStopWords(words).join('')),
    stateCode: college.state.toLowerCase(),
    nameText,
    fullText: nameText + prefixWords(splitSearchWords(location.join(' '))),
  }
}

function getEntry(college: College): SearchEntry {
  const cachedEntry = entryCache.get(college)
  if (cachedEntry) return cachedEntry
  const entry = createEntry(college)
  entryCache.set(college, entry)
  return entry
}

function findMatches(words: string[], colleges: College[]): College[] {
  const queryKey = words.join('')
  const startsWithQuery = (nameKey: string) => nameKey.startsWith(queryKey)
  const prefixes = words.map((word) => prefixWords([word]))
  const hasAllWords = (text: string) => prefixes.every((prefix) => text.includes(prefix))

  const exactMatches: College[] = []
  const leadingMatches: College[] = []
  const nameMatches: College[] = []
  const locationMatches: College[] = []
  for (const { college, nameKeys, stateCode, nameText, fullText } of colleges.map(getEntry)) {
    if (nameKeys.includes(queryKey)) exactMatches.push(college)
    else if (!hasAllWords(fullText)) continue
    else if (stateCode === queryKey || nameKeys.some(startsWithQuery)) leadingMatches.push(college)
    else if (hasAllWords(nameText)) nameMatches.push(college)
    else locationMatches.push(college)
  }
  return [...exactMatches, ...leadingMatches, ...nameMatches, ...locationMatches]
}

/** Matches words in any order against name, aliases, city and state. A blank query returns all. */
export function searchColleges(query: string, colleges: College[]): College[] {
  const words = removeStopWords(splitSearchWords(query))
  if (words.length === 0) return colleges
  const matches = findMatches(words, colleges)
  // "Harvard College" should still find Harvard University.
  const specificWords = words.filter((word) => word !== 'college' && word !== 'university')
  const canRetry = specificWords.length > 0 && specificWords.length < words.length
  return matches.length === 0 && canRetry ? findMatches(specificWords, colleges) : matches
}
