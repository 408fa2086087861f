import { useNavigation } from '@react-navigation/native'
import { PasteLinkForm } from '../../share/PasteLinkForm'
import { useAppStore } from '../../state/storeContext'
import { Sheet } from '../../ui/sheet/Sheet'

export function PasteLinkSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation()
  const { sharing } = useAppStore().services

  function openCompare(shareText: string) {
    onClose()
    navigation.navigate('Compare', { shareText })
  }

  return (
    <Sheet title="Paste a friend’s link" onClose={onClose}>
      <PasteLinkForm readClipboardText={() => sharing.readClipboardText()} onSubmit={openCompare} />
    </Sheet>
  )
}
