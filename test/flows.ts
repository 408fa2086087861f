import { screen } from '@testing-library/react-native'
import { pressButton, typeText } from './userActions'

/** Accepts the defaults (9th grade, semesters, 10-point, whole letters) and ends on the grid. */
export async function completeOnboarding() {
  await pressButton('Continue')
  await pressButton('Continue')
  await pressButton('Add my classes')
}

/** Starts and ends on the grid. */
export async function addTypedClass(name) {
  await pressButton('Add classes')
  await typeText('Search or type a class', name)
  await pressButton(`Create “${name}”`)
  await pressButton('Add 1 class')
}

export function expectDisplayedGpas({ weighted, unweighted }) {
  expect(screen.getByLabelText(`Weighted GPA ${weighted}`)).toBeOnTheScreen()
  expect(screen.getByLabelText(`Unweighted GPA ${unweighted}`)).toBeOnTheScreen()
}
