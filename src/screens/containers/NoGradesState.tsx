import { useNavigation } from '@react-navigation/native'
import { ReportCardIllustration } from '../../classes/ReportCardIllustration'
import { Button } from '../../ui/Button'
import { EmptyState } from '../../ui/EmptyState'

export function NoGradesState({ message }: { message: string }) {
  const navigation = useNavigation()
  return (
    <EmptyState
      illustration={<ReportCardIllustration />}
      title="Nothing is graded yet"
      message={message}
    >
      <Button
        label="Enter grades"
        onPress={() => navigation.navigate('Tabs', { screen: 'Grades' }, { pop: true })}
      />
    </EmptyState>
  )
}
