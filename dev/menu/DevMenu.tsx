import { useState } from 'react'
import { Modal, Pressable, StyleSheet } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { lightColors } from '../../src/theme/colors'
import { Icon } from '../../src/ui/Icon'
import { IconButton } from '../../src/ui/IconButton'
import { Screen } from '../../src/ui/Screen'
import { TabTitle } from '../../src/ui/ScreenTitle'
import { BillingSection } from './BillingSection'
import { DataSection } from './DataSection'
import { LinkSection } from './LinkSection'

export function DevMenu({ onRelaunch }: { onRelaunch: () => void }) {
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = () => setIsOpen(false)

  function relaunchApp() {
    closeMenu()
    onRelaunch()
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="ellipsis-vertical" size={12} color="onAccent" />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <Screen>
            <TabTitle title="Dev menu" subtitle="Not part of release builds">
              <IconButton icon="close" label="Close dev menu" onPress={closeMenu} />
            </TabTitle>
            <BillingSection onClose={closeMenu} />
            <DataSection onRelaunch={relaunchApp} />
            <LinkSection onClose={closeMenu} />
          </Screen>
        </SafeAreaProvider>
      </Modal>
    </>
  )
}

const styles = StyleSheet.create({
  // Narrower than the 16-point screen margin, so it never covers a control of the app.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 14,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: lightColors.secondary,
  },
})
