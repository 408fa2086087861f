import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { suggestClasses } from './suggestClasses'

function suggestSophomoreLabels(freshmanCourses, sophomoreCourses = []) {
  const { terms } = buildFirstTermRecord(freshmanCourses, {
    terms: [{ year: 10, index: 0, courses: sophomoreCourses }],
  })
  return suggestClasses(terms, 10).map(({ label }) => label)
}

it.each([
  [{ name: 'Spanish III' }, 'Spanish IV'],
  [{ name: 'spanish 3' }, 'Spanish IV'],
  [{ name: 'Chem H', level: 'honors' }, 'Honors Physics'],
  [{ name: 'AP English Language', level: 'ap' }, 'AP English Literature'],
  [{ name: 'Band' }, 'Band'],
])('after %j suggests %s', (course, expectedLabel) => {
  expect(suggestSophomoreLabels([course])).toEqual([expectedLabel])
})

it('skips a course that the student has already taken', () => {
  expect(suggestSophomoreLabels([{ name: 'Algebra I' }, { name: 'Geometry' }])).toEqual([
    'Algebra II',
  ])
})

it('omits a course that the year already has', () => {
  expect(suggestSophomoreLabels([{ name: 'Biology' }], [{ name: 'Chemistry' }])).toEqual([])
})

it('suggests nothing after a class outside the catalog', () => {
  expect(suggestSophomoreLabels([{ name: 'Beekeeping' }])).toEqual([])
})
