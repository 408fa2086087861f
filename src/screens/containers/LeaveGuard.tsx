import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState } from 'react'
import { ConfirmSheet } from '../../ui/sheet/ConfirmSheet'

interface Props {
  isDirty: boolean
  message: string
}

/** While `isDirty`, asks before the back button or the back swipe leaves the screen. */
export function LeaveGuard({ isDirty, message }: Props) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action))
  if (!blockedAction) return null

  return (
    <ConfirmSheet
      isDestructive
      title="Leave without saving?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  )
}
