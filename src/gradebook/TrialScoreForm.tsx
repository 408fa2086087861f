import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import { formatPercent, NO_VALUE } from '../format/numbers'
import type { Course } from '../model/course'
import type { PassingLetter } from '../model/letter'
import { listCutoffs, type RuleSet } from '../model/ruleSet'
import { formatLetter } from '../rules/letterLabels'
import { findNextCutoff } from '../rules/letters'
import { GradientCard } from '../ui/Gradient'
import { GradientCardFooter } from '../ui/GradientCardFooter'
import { Notice } from '../ui/Notice'
import { Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import { getLiveGrade } from './courseGrade'
import { LetterControl } from './LetterControl'
import { createNewScoreInput, scoreFieldsSchema, scoreFormSchema } from './scoreFormValues'
import { ScorePointFields } from './ScorePointFields'
import { addTrialScore, describeRequiredPoints } from './trialScore'

const assignmentSchema = scoreFieldsSchema.pick({ categoryId: true, possible: true })

interface Props {
  course: Course
  ruleSet: RuleSet
  /** Describes the student's GPA with `trialCourse` in place of `course`. */
  describeGpa: (trialCourse: Course) => string
}

/** Try a score. It saves nothing. */
export function TrialScoreForm({ course, ruleSet, describeGpa }: Props) {
  const { categories } = course
  const [pickedLetter, setPickedLetter] = useState<PassingLetter | null>(null)
  const form = useForm({
    defaultValues: createNewScoreInput(categories, categories[0]?.id ?? null),
    resolver: zodResolver(scoreFormSchema),
    mode: 'onChange',
  })
  const values = useWatch({ control: form.control })
  const assignment = assignmentSchema.safeParse(values).data
  const score = scoreFormSchema.safeParse(values).data
  const trialCourse = score && {
    ...course,
    categories: addTrialScore(categories, score, score.earned),
  }

  const cutoffs = listCutoffs(ruleSet)
  const currentGrade = getLiveGrade(course, ruleSet)
  const nextCutoff = currentGrade && findNextCutoff(currentGrade.percent, ruleSet)
  const cutoff = cutoffs.find(({ letter }) => letter === pickedLetter) ?? nextCutoff ?? cutoffs[0]

  function formatLiveGrade(gradedCourse: Course | undefined): string {
    const grade = gradedCourse && getLiveGrade(gradedCourse, ruleSet)
    return grade ? `${formatPercent(grade.percent)} ${formatLetter(grade.letter)}` : NO_VALUE
  }

  return (
    <>
      <GradientCard>
        <Row gap="md" align="stretch">
          <Stat isOnGradient label="Right now" value={formatLiveGrade(course)} />
          <Stat isOnGradient label="With this score" value={formatLiveGrade(trialCourse)} />
        </Row>
        <GradientCardFooter
          note={trialCourse ? describeGpa(trialCourse) : 'Type a score. Nothing is saved.'}
        />
      </GradientCard>
      <ScorePointFields form={form} categories={categories} isNewScore />
      {cutoff && (
        <>
          <LetterControl ruleSet={ruleSet} value={cutoff.letter} onChange={setPickedLetter} />
          <Notice
            tone="accent"
            icon="flag"
            message={
              assignment
                ? describeRequiredPoints(categories, assignment, cutoff)
                : 'Fill in “Out of” to see the score you need.'
            }
          />
        </>
      )}
    </>
  )
}
