import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { describeRequiredLetters, formatGpaAgainstGoal } from './goalLabels'
import { buildPlan } from './plan'

it.each([
  [4.1996, '4.199'],
  [4.2, '4.20'],
  [4.19, '4.19'],
])('formats the ceiling %d against a goal of 4.20 as %s', (gpa, expectedText) => {
  expect(formatGpaAgainstGoal(gpa, 4.2)).toBe(expectedText)
})

it.each([
  [4, 'about a B in each class'],
  [4.2, 'an A in a few classes and a B in the rest'],
  [4.5, 'an A in about half your classes and a B in the rest'],
  [4.7, 'an A in most classes and a B in the rest'],
  [4.9, 'about an A in each class'],
  [0.1, 'about a D in each class'],
])(
  'describes a required weighted average of %d in an AP class',
  (requiredAverage, expectedText) => {
    expect(
      describeRequiredLetters(
        buildPlan(buildFirstTermRecord([{ level: 'ap' }])),
        'weighted',
        requiredAverage,
      ),
    ).toBe(expectedText)
  },
)
