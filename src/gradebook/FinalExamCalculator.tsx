import { useState } from 'react'
import { createOptionalDecimalField } from '../format/decimalField'
import { formatDecimal, formatPercent } from '../format/numbers'
import { categorySchema } from '../model/category'
import { percentSchema, type Course } from '../model/course'
import type { PassingLetter } from '../model/letter'
import type { RuleSet } from '../model/ruleSet'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Notice } from '../ui/Notice'
import { Column, Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import { Text } from '../ui/Text'
import { TextField, type TextFieldProps } from '../ui/TextField'
import {
  calculateFinalExamPercent,
  describeAlternativeScore,
  findSuggestedRequirement,
  getFinalExamInputs,
  listLetterRequirements,
} from './finalExam'
import { FinalExamResult } from './FinalExamResult'
import { LetterControl } from './LetterControl'
import type { FinalExamInputs } from './requiredScore'
import { RequirementTable } from './RequirementTable'

const currentPercentField = createOptionalDecimalField(percentSchema)
const finalWeightField = createOptionalDecimalField(
  categorySchema.shape.weightPct.positive('Must be more than 0.'),
)

interface Props {
  /** Without a course, or where its categories lack a value, the student types the value. */
  course: Course | undefined
  ruleSet: RuleSet
}

export function FinalExamCalculator({ course, ruleSet }: Props) {
  const [currentText, setCurrentText] = useState('')
  const [weightText, setWeightText] = useState('')
  const typedCurrent = currentPercentField.safeParse(currentText)
  const typedWeight = finalWeightField.safeParse(weightText)
  const stored = getFinalExamInputs(course?.categories ?? [])
  const finalExamPct = calculateFinalExamPercent(course?.categories ?? [])
  const currentPct = stored.currentPct ?? typedCurrent.data ?? null
  const finalWeightPct = stored.finalWeightPct ?? typedWeight.data ?? null

  return (
    <>
      <Card>
        <Row gap="md" align="flex-start">
          {course && stored.currentPct !== null ? (
            <Stat label={`${course.name} now`} value={formatPercent(stored.currentPct)} />
          ) : (
            <PercentField
              label="My grade now"
              value={currentText}
              onChangeText={setCurrentText}
              error={typedCurrent.error?.issues[0]?.message}
            />
          )}
          {stored.finalWeightPct !== null ? (
            <Stat label="Final is worth" value={`${formatDecimal(stored.finalWeightPct)}%`} />
          ) : (
            <PercentField
              label="Final is worth"
              value={weightText}
              onChangeText={setWeightText}
              error={typedWeight.error?.issues[0]?.message}
            />
          )}
        </Row>
      </Card>
      {finalExamPct !== null && (
        <Notice
          tone="warning"
          title={`You already entered ${formatPercent(finalExamPct)} for this final.`}
          message="These figures leave that score out, as if you could take it again."
        />
      )}
      {currentPct !== null && finalWeightPct !== null ? (
        <Results course={course} ruleSet={ruleSet} inputs={{ currentPct, finalWeightPct }} />
      ) : (
        <EmptyState
          icon="calculator-outline"
          title="What do you need on the final?"
          message="Fill in your percent in the class, and how much of the grade the final is worth."
        />
      )}
    </>
  )
}

function PercentField(fieldProps: TextFieldProps) {
  return (
    <Column fill>
      <TextField
        variant="subheading"
        isNumeric
        trailing={
          <Text color="textMuted" isCompact>
            %
          </Text>
        }
        {...fieldProps}
      />
    </Column>
  )
}

function Results({ course, ruleSet, inputs }: Props & { inputs: FinalExamInputs }) {
  const [pickedLetter, setPickedLetter] = useState<PassingLetter | null>(null)
  const requirements = listLetterRequirements(inputs, ruleSet)
  const requirement =
    requirements.find(({ letter }) => letter === pickedLetter) ??
    findSuggestedRequirement(requirements, inputs.currentPct, ruleSet) ??
    requirements.at(-1)
  if (!requirement) return null

  const alternative = describeAlternativeScore(course?.categories ?? [], requirement.cutoffPct)
  return (
    <>
      <LetterControl ruleSet={ruleSet} value={requirement.letter} onChange={setPickedLetter} />
      <FinalExamResult requirement={requirement} ruleSet={ruleSet} />
      {alternative && <Notice tone="neutral" message={alternative} />}
      <RequirementTable requirements={requirements} />
    </>
  )
}
