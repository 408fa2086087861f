import { splitSearchWords } from './searchText'

it.each([
  ['San José State', ['san', 'jose', 'state']],
  ['St. John’s', ['st', 'johns']],
  ['Wisconsin–Madison', ['wisconsin', 'madison']],
  ['東京大学', ['東京大学']],
])('splits %j into normalized words', (text, expectedWords) => {
  expect(splitSearchWords(text)).toEqual(expectedWords)
})
