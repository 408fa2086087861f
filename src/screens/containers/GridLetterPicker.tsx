import { useNavigation } from '@react-navigation/native'
import { LetterPicker, type LetterPickerProps } from '../../classes/LetterPicker'
import { useAppStore } from '../../state/storeContext'
import { setCurrentTerm } from '../../state/termActions'
import { useRecord } from '../../state/useRecord'
import { getTermName } from '../../terms/termLabels'
import { findNextTerm } from '../../terms/termQueries'
import { IconBadge } from '../../ui/IconBadge'
import { ListRow } from '../../ui/ListRow'

/** The letter picker with the shortcut that suits the selected cell's term. */
export function GridLetterPicker(pickerProps: LetterPickerProps) {
  const store = useAppStore()
  const { terms } = useRecord()
  const navigation = useNavigation()
  const { term, course } = pickerProps.termCourse

  function renderShortcut() {
    if (term.status === 'active') {
      return (
        <ListRow
          title={
            course.categories.length > 0 ? 'Open tests and homework' : 'Track tests and homework'
          }
          leading={<IconBadge icon="list-outline" />}
          onPress={() => navigation.navigate('ClassDetail', { courseId: course.id })}
        />
      )
    }
    if (term.id !== findNextTerm(terms)?.id) return null
    return (
      <ListRow
        title={`Start ${getTermName(term)}`}
        subtitle="Enter real grades instead of targets"
        leading={<IconBadge icon="play-outline" />}
        onPress={() => setCurrentTerm(store, term.id)}
      />
    )
  }

  return <LetterPicker {...pickerProps} footer={renderShortcut()} />
}
