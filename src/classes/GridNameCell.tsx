import { memo } from 'react'
import { StyleSheet } from 'react-native'
import type { Course } from '../model/course'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { describeClass } from './classLabels'

interface Props {
  course: Course
  isWrapped: boolean
  onPress: (classId: string) => void
}

export const GridNameCell = memo(function GridNameCell({ course, isWrapped, onPress }: Props) {
  return (
    <Touchable
      aria-label={`Edit ${course.name}, ${describeClass(course)}`}
      onPress={() => onPress(course.classId)}
      style={styles.cell}
    >
      <Text
        variant={isWrapped ? 'footnoteMedium' : 'bodyMedium'}
        numberOfLines={isWrapped ? 2 : 1}
        isCompact
      >
        {course.name}
      </Text>
      <Text
        variant={isWrapped ? 'caption' : 'footnote'}
        color="textMuted"
        numberOfLines={1}
        isCompact
      >
        {describeClass(course)}
      </Text>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'center' },
})
