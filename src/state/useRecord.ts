import { useNavigation } from '@react-navigation/native'
import { useCallback, useSyncExternalStore } from 'react'
import type { StudentRecord } from '../model/studentRecord'
import { useAppStore } from './storeContext'

/** The student's record. A hidden screen skips changes and renders once when it regains focus. */
export function useRecord(): StudentRecord {
  const store = useAppStore()
  const navigation = useNavigation()
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange)
      const removeStoreListener = store.subscribe(() => {
        if (navigation.isFocused()) onChange()
      })
      return () => {
        removeFocusListener()
        removeStoreListener()
      }
    },
    [navigation, store],
  )
  return useSyncExternalStore(subscribe, () => store.getState().record)
}
