import { useFormState, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { listCutoffs, type LetterCutoff } from '../model/ruleSet'
import { SPACING } from '../theme/layout'
import { Chip } from '../ui/Chip'
import { FieldError, FieldLabel } from '../ui/FieldText'
import { FormTextField } from '../ui/FormFields'
import { Column, Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Toggle } from '../ui/Toggle'
import { formatLetter, formatSpokenLetter } from './letterLabels'
import { isBonusLetter } from './points'
import { resetLetterPoints, type RuleForm } from './ruleFormValues'
import { getDefaultCutoffs } from './ruleSets'

export function AdvancedRuleFields({ form }: { form: RuleForm }) {
  const [scale, plusMinus, letterCutoffs, minBonusLetter] = useWatch({
    control: form.control,
    name: ['scale', 'plusMinus', 'letterCutoffs', 'minBonusLetter'],
  })
  const defaultCutoffs = listCutoffs({ letterCutoffs: getDefaultCutoffs({ scale, plusMinus }) })
  const enabledLetters = defaultCutoffs
    .map(({ letter }) => letter)
    .filter((letter) => letterCutoffs[letter] !== null)
  const lowestBonusLetter = enabledLetters.findLast((letter) =>
    isBonusLetter(letter, { minBonusLetter }),
  )

  return (
    <Column gap="sm" style={styles.fields}>
      <Row aria-hidden gap="sm">
        <View style={styles.letter} />
        {['Starts at %', 'Points'].map((heading) => (
          <Column key={heading} fill>
            <Text variant="caption" color="textMuted" isCompact>
              {heading}
            </Text>
          </Column>
        ))}
        <Text variant="caption" color="textMuted" align="right" isCompact style={styles.toggle}>
          Used
        </Text>
      </Row>
      {defaultCutoffs.map((defaultCutoff) => (
        <LetterFields
          key={defaultCutoff.letter}
          form={form}
          defaultCutoff={defaultCutoff}
          isEnabled={enabledLetters.includes(defaultCutoff.letter)}
        />
      ))}
      <Column style={styles.bonusLetters}>
        <FieldLabel>Lowest letter that earns a bonus</FieldLabel>
        <Row wrap gap="sm">
          {enabledLetters.map((letter) => (
            <Chip
              key={letter}
              role="radio"
              label={formatLetter(letter)}
              spokenLabel={`Bonus down to ${formatSpokenLetter(letter)}`}
              isSelected={letter === lowestBonusLetter}
              onPress={() => form.setValue('minBonusLetter', letter, { shouldDirty: true })}
            />
          ))}
        </Row>
      </Column>
    </Column>
  )
}

interface LetterFieldsProps {
  form: RuleForm
  defaultCutoff: LetterCutoff
  isEnabled: boolean
}

function LetterFields({
  form,
  defaultCutoff: { letter, cutoffPct },
  isEnabled,
}: LetterFieldsProps) {
  const { control, setValue } = form
  const { errors } = useFormState({ control })
  const spokenLetter = formatSpokenLetter(letter)
  const fieldProps = { control, isNumeric: true, isLabelHidden: true, isErrorHidden: true }

  function setIsEnabled(isOn: boolean) {
    if (!isOn) resetLetterPoints(form, letter)
    setValue(`letterCutoffs.${letter}`, isOn ? String(cutoffPct) : null, { shouldDirty: true })
  }

  return (
    <Column gap="xs">
      <Row gap="sm" style={styles.letterRow}>
        <Text
          variant="title"
          color={isEnabled ? 'text' : 'textMuted'}
          isCompact
          style={styles.letter}
        >
          {formatLetter(letter)}
        </Text>
        {isEnabled ? (
          <>
            <Column fill>
              <FormTextField
                name={`letterCutoffs.${letter}`}
                label={`${spokenLetter} starts at`}
                {...fieldProps}
              />
            </Column>
            <Column fill>
              <FormTextField
                name={`letterPoints.${letter}`}
                label={`${spokenLetter} points`}
                {...fieldProps}
              />
            </Column>
          </>
        ) : (
          <Column fill>
            <Text variant="footnote" color="textMuted">
              Not used at my school
            </Text>
          </Column>
        )}
        <Column align="flex-end" style={styles.toggle}>
          <Toggle label={`Use ${spokenLetter}`} value={isEnabled} onChange={setIsEnabled} />
        </Column>
      </Row>
      <FieldError
        message={errors.letterCutoffs?.[letter]?.message ?? errors.letterPoints?.[letter]?.message}
      />
    </Column>
  )
}

const styles = StyleSheet.create({
  fields: { paddingVertical: SPACING.md },
  letterRow: { minHeight: 48 },
  letter: { width: 32 },
  toggle: { width: 64 },
  bonusLetters: { paddingTop: SPACING.sm },
})
