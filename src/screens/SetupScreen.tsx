import { completeSetup } from '../state/setupActions'
import { useAppStore } from '../state/storeContext'
import { Button } from '../ui/Button'
import { GradesScreen } from './GradesScreen'

/** The Setup Grid as the last step of onboarding. */
export function SetupScreen() {
  const store = useAppStore()
  return <GradesScreen footer={<Button label="Done" onPress={() => completeSetup(store)} />} />
}
