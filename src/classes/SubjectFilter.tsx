import { StyleSheet } from 'react-native'
// This ScrollView cooperates with the pan gesture of the enclosing sheet on Android.
import { ScrollView } from 'react-native-gesture-handler'
import { SPACING } from '../theme/layout'
import { Chip } from '../ui/Chip'
import { SUBJECTS, type Subject } from './catalogCourses'

interface Props {
  value: Subject | null
  onChange: (subject: Subject | null) => void
}

export function SubjectFilter({ value, onChange }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...SUBJECTS].map((subject) => (
        <Chip
          key={subject}
          role="radio"
          label={subject ?? 'All'}
          isSelected={subject === value}
          onPress={() => onChange(subject)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
})
