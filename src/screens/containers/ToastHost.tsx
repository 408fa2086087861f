import { useCallback } from 'react'
import { useAppState, useAppStore } from '../../state/storeContext'
import { dismissToast } from '../../state/toastActions'
import { Toast } from '../../ui/Toast'

export function ToastHost() {
  const store = useAppStore()
  const toast = useAppState((state) => state.toast)
  const handleDismiss = useCallback(() => dismissToast(store), [store])
  return toast && <Toast key={toast.id} {...toast} onDismiss={handleDismiss} />
}
