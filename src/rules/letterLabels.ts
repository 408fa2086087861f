import type { GradeLetter } from '../model/letter'

/** Letters are stored with a hyphen and shown with a minus sign. */
export function formatLetter(letter: GradeLetter): string {
  return letter.replace('-', '−')
}

export function formatLetterWithArticle(letter: GradeLetter): string {
  return `${/^[AF]/.test(letter) ? 'an' : 'a'} ${formatLetter(letter)}`
}

export function formatSpokenLetter(letter: GradeLetter): string {
  return letter === 'P' ? 'Pass' : letter.replace('+', ' plus').replace('-', ' minus')
}
