import { formatGpa, formatOptionalGpa } from '../format/numbers'
import { joinDetails } from '../format/text'
import type { GpaPair } from '../gpa/calculateGpa'
import type { College } from '../model/college'
import { Card, Divider } from '../ui/Card'
import { Notice } from '../ui/Notice'
import { Column, Row } from '../ui/Stack'
import { Stat } from '../ui/Stat'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import {
  describeAverageSource,
  explainLabel,
  formatAdmitRate,
  getLabelTag,
  getSelectivityWarning,
  hasWeightedAverage,
} from './collegeLabels'
import { getStateName } from './usStates'

export function CollegeDetails({ college, gpa }: { college: College; gpa: GpaPair | null }) {
  const unweightedGpa = gpa?.unweighted ?? null
  const isWeighted = hasWeightedAverage(college)
  const stateName = getStateName(college.state)
  const admitRate = formatAdmitRate(college)
  const warning = getSelectivityWarning(college, unweightedGpa)

  return (
    <>
      <Row gap="sm">
        <Column fill>
          <Text color="textMuted">
            {joinDetails(
              college.builtIn ? `${college.city}, ${stateName}` : stateName,
              admitRate && `admits\u00a0${admitRate}`,
            )}
          </Text>
        </Column>
        <Tag {...getLabelTag(college, unweightedGpa)} />
      </Row>
      <Card>
        <Row gap="sm" align="stretch">
          <Stat
            label={isWeighted ? 'Weighted avg' : 'Their average'}
            value={`≈ ${formatGpa(college.avgAdmittedGpa)}`}
          />
          {isWeighted && <Stat label="You, weighted" value={formatOptionalGpa(gpa?.weighted)} />}
          <Stat label="You, unweighted" value={formatOptionalGpa(unweightedGpa)} />
        </Row>
        <Divider />
        <Text variant="footnote">{explainLabel(college, unweightedGpa)}</Text>
      </Card>
      {warning && (
        <Notice
          tone="warning"
          title={`${warning}.`}
          message={`Only ${admitRate} of applicants get in.`}
        />
      )}
      <Text variant="footnote" color="textMuted">
        {describeAverageSource(college)}
        {isWeighted && ' It’s above 4.0, so it is a weighted figure.'}
      </Text>
    </>
  )
}
