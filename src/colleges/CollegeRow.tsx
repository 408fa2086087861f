import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { joinSpokenParts } from '../format/text'
import type { College } from '../model/college'
import { SPACING } from '../theme/layout'
import { Column, Row } from '../ui/Stack'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { describeCollege, getLabelTag, getSelectivityWarning } from './collegeLabels'

interface Props {
  college: College
  unweightedGpa: number | null
  onPress: (college: College) => void
  /** A 44-point control after the label. */
  trailing?: ReactNode
}

export function CollegeRow({ college, unweightedGpa, onPress, trailing }: Props) {
  const tag = getLabelTag(college, unweightedGpa)
  const description = describeCollege(college)
  const warning = getSelectivityWarning(college, unweightedGpa)
  return (
    <Row style={Boolean(trailing) && styles.withTrailing}>
      <Touchable
        aria-label={joinSpokenParts(
          college.name,
          unweightedGpa === null ? 'no label yet' : tag.label,
          description,
          warning,
        )}
        onPress={() => onPress(college)}
        style={styles.button}
      >
        <Column fill>
          <Text variant="bodyMedium">{college.name}</Text>
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
          {warning && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </Column>
        <Tag {...tag} />
      </Touchable>
      {trailing}
    </Row>
  )
}

const styles = StyleSheet.create({
  withTrailing: { marginRight: -14 },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 10,
  },
})
