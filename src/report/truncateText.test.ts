import { truncateText } from './truncateText'

it.each([
  ['Biology', 'Biology'],
  ['Introduction to Engineering', 'Introduction to E…'],
  ['W'.repeat(60), 'WWWWWWWWW…'],
  ['🎺'.repeat(30), '🎺🎺🎺🎺🎺🎺…'],
])('fits %j into 10 em as %j', (text, expectedText) => {
  expect(truncateText(text, 10, 100)).toBe(expectedText)
})
