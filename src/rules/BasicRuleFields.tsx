import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import { PASSING_LETTERS } from '../model/letter'
import type { RuleSet } from '../model/ruleSet'
import { SPACING } from '../theme/layout'
import { Card, ListCard } from '../ui/Card'
import { FormTextField } from '../ui/FormFields'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Column, Row } from '../ui/Stack'
import { ToggleRow } from '../ui/Toggle'
import { createCutoffInputs, resetLetterPoints, type RuleForm } from './ruleFormValues'
import { SCALE_LABELS } from './ruleLabels'
import { applyRulePreset, type RulePreset } from './ruleSets'

const SCALE_OPTIONS = (['10pt', '7pt'] as const).map((scale) => ({
  value: scale,
  label: SCALE_LABELS[scale],
}))
const BONUS_FIELD_ROWS = [
  [
    { name: 'honorsBonus', label: 'Honors bonus' },
    { name: 'apBonus', label: 'AP bonus' },
  ],
  [
    { name: 'ibBonus', label: 'IB bonus' },
    { name: 'dualBonus', label: 'Dual bonus' },
  ],
] as const
const INITIAL_CAP_TEXT = '5.0'

interface Props {
  form: RuleForm
  storedRuleSet: RuleSet
}

export function BasicRuleFields({ form, storedRuleSet }: Props) {
  const { control, setValue } = form
  const [scale, plusMinus, weightedCap] = useWatch({
    control,
    name: ['scale', 'plusMinus', 'weightedCap'],
  })

  function setPreset(preset: RulePreset) {
    setValue('scale', preset.scale)
    setValue('plusMinus', preset.plusMinus)
    // A return to the stored preset brings its custom cutoffs back.
    const { letterCutoffs } = applyRulePreset(storedRuleSet, preset)
    setValue('letterCutoffs', createCutoffInputs(letterCutoffs), { shouldDirty: true })
    for (const letter of PASSING_LETTERS) {
      if (letterCutoffs[letter] === undefined) resetLetterPoints(form, letter)
    }
  }

  return (
    <>
      <SectionHeader title="Grading scale" />
      <SegmentedControl
        label="Grading scale"
        options={SCALE_OPTIONS}
        value={scale}
        onChange={(nextScale) => setPreset({ scale: nextScale, plusMinus })}
      />
      <ListCard>
        <ToggleRow
          label="Plus and minus grades"
          subtitle="Like A− and B+"
          value={plusMinus}
          onChange={(isOn) => setPreset({ scale, plusMinus: isOn })}
        />
      </ListCard>

      <SectionHeader title="Weighted GPA" />
      <Card>
        {BONUS_FIELD_ROWS.map((fields) => (
          <Row key={fields[0].name} gap="md" align="flex-start">
            {fields.map(({ name, label }) => (
              <Column key={name} fill>
                <FormTextField control={control} name={name} label={label} isNumeric />
              </Column>
            ))}
          </Row>
        ))}
      </Card>
      <ListCard>
        <ToggleRow
          label="Weighted cap"
          subtitle="The most one class can be worth"
          value={weightedCap !== null}
          onChange={(isOn) =>
            setValue('weightedCap', isOn ? INITIAL_CAP_TEXT : null, { shouldDirty: true })
          }
        />
        {weightedCap !== null && (
          <Column style={styles.capField}>
            <FormTextField control={control} name="weightedCap" label="Cap" isNumeric />
          </Column>
        )}
      </ListCard>
    </>
  )
}

const styles = StyleSheet.create({
  capField: { paddingTop: SPACING.md, paddingBottom: SPACING.lg },
})
