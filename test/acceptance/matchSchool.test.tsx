import { screen } from '@testing-library/react-native'
import { buildFirstTermRecord } from '../../dev/records/buildRecord'
import { renderApp } from '../renderApp'
import { pressButton, typeText } from '../userActions'

// On the 7-point scale both pairs are a B and a C, which is a GPA of 2.50.
it.each([
  ['7pt', { finalLetter: 'B' }, { finalLetter: 'C' }],
  ['10pt', { finalPercent: 90 }, { finalPercent: 82 }],
])(
  'check 12: lists the 7-point rule set first when the current scale is %s',
  async (scale, englishGrade, mathGrade) => {
    await renderApp({
      record: buildFirstTermRecord([englishGrade, { name: 'Math', ...mathGrade }], {
        rules: { scale },
      }),
    })
    await pressButton('Match my school')

    await typeText('The GPA in your school portal', '2.50')

    expect(screen.getAllByRole('radio', { name: /-point/ })[0]).toHaveAccessibleName(
      /^7-point, whole letters, Honors \+0.5 · AP \+1.0 · no cap/,
    )
  },
)
