import { createRuleFormInput, ruleFormSchema } from './ruleFormValues'
import { createRuleSet, DEFAULT_LETTER_POINTS } from './ruleSets'

function listIssues(overrides) {
  return ruleFormSchema.safeParse(createRuleFormInput(createRuleSet(overrides))).error.issues
}

it('parses the form input of a rule set back to that rule set', () => {
  const ruleSet = createRuleSet({ weightedCap: 4.5, letterCutoffs: { A: 89.5, B: 79.5, C: 69.5 } })

  expect(ruleFormSchema.parse(createRuleFormInput(ruleSet))).toEqual(ruleSet)
})

it('rejects cutoffs that do not descend', () => {
  expect(listIssues({ letterCutoffs: { A: 90, B: 90 } })).toMatchObject([
    { path: ['letterCutoffs', 'B'], message: 'Must be below 90.' },
  ])
})

it('rejects a letter with more points than the letter above it', () => {
  expect(listIssues({ letterPoints: { ...DEFAULT_LETTER_POINTS, C: 3.5 } })).toMatchObject([
    { path: ['letterPoints', 'C'] },
  ])
})

it('rejects a rule set with every letter switched off', () => {
  expect(listIssues({ letterCutoffs: {} })).toMatchObject([
    { message: 'Keep at least one letter on.' },
  ])
})
