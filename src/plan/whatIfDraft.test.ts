import { createCourse } from '../../dev/records/buildRecord'
import { EMPTY_DRAFT } from './plan'
import { listLevelStops, updateDraft } from './whatIfDraft'

it('drops a course from the draft when it returns to its stored values', () => {
  const courses = [createCourse()]
  const draft = updateDraft(EMPTY_DRAFT, courses, { level: 'ap' })

  expect(updateDraft(draft, courses, { level: 'regular' }).size).toBe(0)
})

it.each([
  ['regular', 'ap'],
  ['ib', 'ib'],
  ['dual', 'dual'],
])('gives a class of level %s the top stop %s', (level, expectedStop) => {
  expect(listLevelStops(level).at(-1)).toBe(expectedStop)
})

it('returns each course to its own target for an undefined targetLetter', () => {
  const courses = [createCourse({ targetLetter: 'C' }), createCourse({ targetLetter: 'A' })]
  const draft = updateDraft(EMPTY_DRAFT, courses, { targetLetter: 'B' })

  expect(updateDraft(draft, courses, { targetLetter: undefined }).size).toBe(0)
})
