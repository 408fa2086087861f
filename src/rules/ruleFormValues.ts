import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { createDecimalField } from '../format/decimalField'
import { formatPoints } from '../format/numbers'
import { PASSING_LETTERS, passingLetterSchema, type PassingLetter } from '../model/letter'
import {
  bonusSchema,
  capSchema,
  cutoffSchema,
  letterPointsSchema,
  ruleSetFieldsSchema,
  ruleSetSchema,
  type RuleSet,
} from '../model/ruleSet'

const bonusField = createDecimalField(bonusSchema)

/** The rule set with each number as text. A null cap or cutoff is switched off. */
export const ruleFormSchema = ruleSetFieldsSchema
  .extend({
    honorsBonus: bonusField,
    apBonus: bonusField,
    ibBonus: bonusField,
    dualBonus: bonusField,
    weightedCap: createDecimalField(capSchema).nullable(),
    letterCutoffs: z.record(passingLetterSchema, createDecimalField(cutoffSchema).nullable()),
    letterPoints: z.record(passingLetterSchema, createDecimalField(letterPointsSchema)),
  })
  .transform((values): RuleSet => {
    const cutoffEntries = Object.entries(values.letterCutoffs)
    return {
      ...values,
      letterCutoffs: Object.fromEntries(
        cutoffEntries.filter(([, cutoffPct]) => cutoffPct !== null),
      ),
    }
  })
  .pipe(ruleSetSchema)

type RuleFormInput = z.input<typeof ruleFormSchema>
export type RuleForm = UseFormReturn<RuleFormInput, unknown, RuleSet>

function mapLetters<Value>(getValue: (letter: PassingLetter) => Value) {
  const entries = PASSING_LETTERS.map((letter) => [letter, getValue(letter)])
  return Object.fromEntries(entries) as Record<PassingLetter, Value>
}

export function createCutoffInputs(letterCutoffs: RuleSet['letterCutoffs']) {
  return mapLetters((letter) => letterCutoffs[letter]?.toString() ?? null)
}

/** Call it when the field of `letter` gets hidden, since it must not keep an invalid value. */
export function resetLetterPoints({ setValue, formState }: RuleForm, letter: PassingLetter): void {
  setValue(`letterPoints.${letter}`, formState.defaultValues?.letterPoints?.[letter] ?? '', {
    shouldDirty: true,
  })
}

export function createRuleFormInput(ruleSet: RuleSet): RuleFormInput {
  return {
    ...ruleSet,
    honorsBonus: formatPoints(ruleSet.honorsBonus),
    apBonus: formatPoints(ruleSet.apBonus),
    ibBonus: formatPoints(ruleSet.ibBonus),
    dualBonus: formatPoints(ruleSet.dualBonus),
    weightedCap: ruleSet.weightedCap === null ? null : formatPoints(ruleSet.weightedCap),
    letterCutoffs: createCutoffInputs(ruleSet.letterCutoffs),
    letterPoints: mapLetters((letter) => formatPoints(ruleSet.letterPoints[letter])),
  }
}
