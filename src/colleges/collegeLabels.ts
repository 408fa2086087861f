import { formatGpa, NO_VALUE } from '../format/numbers'
import { roundHalfUp } from '../format/rounding'
import { joinDetails } from '../format/text'
import type { College } from '../model/college'
import type { TagProps } from '../ui/Tag'
import { classifyCollege, type CollegeLabel } from './classifyCollege'

const SELECTIVE_ADMIT_RATE = 0.2
const MAX_UNWEIGHTED_AVERAGE = 4

export const LABEL_TAGS: Record<CollegeLabel, TagProps> = {
  safety: { label: 'Safety', tone: 'primary' },
  likely: { label: 'Likely', tone: 'accent' },
  target: { label: 'Target', tone: 'secondary' },
  reach: { label: 'Reach', tone: 'warning' },
}

const LABEL_DEFINITIONS: Record<CollegeLabel, string> = {
  safety: '0.3 or more above',
  likely: '0.1 to 0.3 above',
  target: 'within 0.1 of',
  reach: 'more than 0.1 below',
}

export function getLabelTag(college: College, unweightedGpa: number | null): TagProps {
  if (unweightedGpa === null) return { label: NO_VALUE, tone: 'neutral' }
  return LABEL_TAGS[classifyCollege(unweightedGpa, college.avgAdmittedGpa)]
}

export function explainLabel(college: College, unweightedGpa: number | null): string {
  if (unweightedGpa === null) {
    return 'Enter a grade to see whether this is a safety, likely, target or reach school.'
  }
  const label = classifyCollege(unweightedGpa, college.avgAdmittedGpa)
  return `${LABEL_TAGS[label].label} means your unweighted GPA is ${LABEL_DEFINITIONS[label]} this school’s average. It compares GPA only.`
}

export function hasWeightedAverage({ avgAdmittedGpa }: College): boolean {
  return avgAdmittedGpa > MAX_UNWEIGHTED_AVERAGE
}

export function formatAdmitRate(college: College): string | null {
  return college.builtIn && college.admitRate !== null
    ? `${roundHalfUp(college.admitRate * 100, 0)}%`
    : null
}

/** Returns for example "MI · avg about 3.90 · admits 16%". */
export function describeCollege(college: College): string {
  const isEstimate = college.builtIn && college.gpaSource === 'third-party'
  const qualifier = [hasWeightedAverage(college) && 'weighted', isEstimate && 'estimate']
    .filter(Boolean)
    .join(' ')
  const admitRate = formatAdmitRate(college)
  return joinDetails(
    college.state,
    `avg about ${formatGpa(college.avgAdmittedGpa)}${qualifier && ` (${qualifier})`}`,
    admitRate && `admits\u00a0${admitRate}`,
  )
}

/** A label other than reach would overstate the odds at a very selective college. */
export function getSelectivityWarning(
  college: College,
  unweightedGpa: number | null,
): string | null {
  const isSelective =
    college.builtIn && college.admitRate !== null && college.admitRate < SELECTIVE_ADMIT_RATE
  return isSelective && getLabelTag(college, unweightedGpa) !== LABEL_TAGS.reach
    ? 'A long shot for everyone'
    : null
}

export function describeAverageSource(college: College): string {
  if (!college.builtIn) return 'This average was typed in, not looked up.'
  if (college.gpaSource === 'third-party') {
    return 'This average is a third-party estimate without a stated year, not the college’s own figure.'
  }
  const cohort = college.gpaYear
    ? `first-year students of fall ${college.gpaYear}`
    : 'its first-year students'
  return `The college published this average for ${cohort}.`
}
