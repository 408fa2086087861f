import { buildRecord } from '../../dev/records/buildRecord'
import {
  classFormSchema,
  createClassEdit,
  createClassFormInput,
  getInitialDetails,
} from './classFormValues'
import { listClassRows } from './classRows'
import { applyClassEdit } from './classUpdates'

/** Submits the form of a class that is regular in fall and AP in spring. Returns its courses. */
function submitForm(changes, fallStatus = 'active') {
  const { terms } = buildRecord({
    terms: [
      { year: 9, index: 0, status: fallStatus, courses: [{ finalLetter: 'A' }] },
      { year: 9, index: 1, courses: [{ level: 'ap' }] },
    ],
  })
  const [row] = listClassRows(terms)
  const initialDetails = getInitialDetails(row)
  const values = classFormSchema.parse({ ...createClassFormInput(row, initialDetails), ...changes })
  return applyClassEdit(terms, createClassEdit(row, terms, initialDetails, values)).flatMap(
    (term) => term.courses,
  )
}

it('keeps the level of each term when only the name changes', () => {
  expect(submitForm({ name: 'Poetry' })).toMatchObject([
    { name: 'Poetry', level: 'regular' },
    { name: 'Poetry', level: 'ap' },
  ])
})

it('leaves the course of a locked term unchanged', () => {
  expect(submitForm({ name: 'Poetry' }, 'locked').map(({ name }) => name)).toEqual([
    'English',
    'Poetry',
  ])
})

it('collapses the whitespace of a pasted name', () => {
  expect(submitForm({ name: ' World\n\tHistory\u00a0' })[0].name).toBe('World History')
})

it('rejects a name of 61 characters', () => {
  expect(() => submitForm({ name: 'x'.repeat(61) })).toThrow('60 characters or fewer')
})
