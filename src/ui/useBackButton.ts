import { useEffect } from 'react'
import { BackHandler, Platform } from 'react-native'
import { useStableCallback } from './useStableCallback'

/** While `isEnabled`, Android's back button calls `onBack` in place of navigating. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useStableCallback(() => {
    onBack()
    return true
  })
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBack)
    return () => subscription.remove()
  }, [handleBack, isEnabled])
}
