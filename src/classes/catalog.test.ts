import { CATALOG, searchCatalog } from './catalog'

it.each([
  ['chem', ['Chemistry', 'Honors Chemistry', 'AP Chemistry', 'IB Chemistry']],
  ['algebra 2', ['Algebra II', 'Honors Algebra II']],
  ['AP English Language and Composition', ['AP English Language']],
  ['bio ap', ['AP Biology']],
])('for the query %j returns %j', (query, expectedLabels) => {
  expect(searchCatalog(query, null).map(({ label }) => label)).toEqual(expectedLabels)
})

it('filters by subject', () => {
  expect(searchCatalog('history', 'Arts').map(({ label }) => label)).toEqual(['AP Art History'])
})

it('gives each entry a unique id', () => {
  expect(new Set(CATALOG.map(({ id }) => id)).size).toBe(CATALOG.length)
})

it('names an existing entry in every next field', () => {
  const names = CATALOG.map(({ name }) => name)
  const nextNames = CATALOG.flatMap(({ catalogCourse }) => catalogCourse.next ?? [])

  expect(nextNames.filter((name) => !names.includes(name))).toEqual([])
})
