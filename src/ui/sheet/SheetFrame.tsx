import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import { NavigationContext } from '@react-navigation/native'
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react'
import { Keyboard } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACING } from '../../theme/layout'
import { DURATION_MS } from '../../theme/motion'
import { useBackButton } from '../useBackButton'
import { useStableCallback } from '../useStableCallback'
import { SheetBackdrop, SheetBackground, SheetContainer, SheetHandle } from './SheetParts'
import { useSheetRegistration } from './SheetProvider'

const FULL_HEIGHT_SNAP_POINTS = ['100%']
const ANIMATION_CONFIG = { duration: DURATION_MS.medium }

export const InsideSheetContext = createContext(false)

interface Props {
  /** The parent must unmount the sheet in response. */
  onClose: () => void
  /** Called for a backdrop tap and Android's back button. Defaults to `onClose`. */
  onRequestClose?: () => void
  /** A non-modal sheet has no backdrop, so the screen behind it stays usable. */
  isModal?: boolean
  isFullHeight?: boolean
  isSwipeEnabled?: boolean
  children: ReactNode
}

/**
 * A bottom sheet that opens on mount and closes on unmount. `children` render in a portal above
 * the navigator, so they have no navigation context. Keep the state of text inputs in `children`:
 * props cross the portal one render late, which moves the caret.
 */
export function SheetFrame({
  onClose,
  onRequestClose = onClose,
  isModal = true,
  isFullHeight = false,
  isSwipeEnabled = true,
  children,
}: Props) {
  const topInset = useSafeAreaInsets().top
  const navigation = use(NavigationContext)
  const sheetId = useSheetRegistration(isModal)
  const modalRef = useRef<BottomSheetModal>(null)
  // Set on unmount. The portal keeps the sheet on screen until its exit animation ends.
  const closingModalRef = useRef<BottomSheetModal>(null)
  const requestClose = useStableCallback(onRequestClose)
  const handleDismiss = useStableCallback(() => {
    if (!closingModalRef.current) onClose()
  })

  useEffect(() => {
    const modal = modalRef.current
    closingModalRef.current = null
    Keyboard.dismiss()
    modal?.present()
    return () => {
      closingModalRef.current = modal
      Keyboard.dismiss()
    }
  }, [])
  useEffect(() => navigation?.addListener('blur', handleDismiss), [navigation, handleDismiss])
  useBackButton(requestClose)

  const renderBackdrop = useCallback(
    ({ animatedIndex }: BottomSheetBackdropProps) => (
      <SheetBackdrop animatedIndex={animatedIndex} onPress={requestClose} />
    ),
    [requestClose],
  )
  const renderContainer = useCallback(
    (props: PropsWithChildren) => (
      <SheetContainer sheetId={sheetId} onEscape={requestClose} {...props} />
    ),
    [sheetId, requestClose],
  )

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole sheet into one element for VoiceOver.
      accessible={false}
      stackBehavior="push"
      animationConfigs={ANIMATION_CONFIG}
      topInset={topInset + SPACING.sm}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enablePanDownToClose={isSwipeEnabled}
      keyboardBlurBehavior="restore"
      containerComponent={renderContainer}
      backdropComponent={isModal ? renderBackdrop : undefined}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The library misses an unmount that precedes the entry animation and opens the sheet anyway.
      onChange={(index) => index === 0 && closingModalRef.current?.dismiss()}
      onDismiss={handleDismiss}
    >
      <InsideSheetContext value>{children}</InsideSheetContext>
    </BottomSheetModal>
  )
}
