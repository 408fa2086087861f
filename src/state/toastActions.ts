import { v4 as createId } from 'uuid'
import { getUserMessage } from '../model/errors'
import type { ToastContent } from '../ui/Toast'
import type { AppStore } from './appStore'

export function showToast(store: AppStore, content: ToastContent): void {
  store.setState({ toast: { ...content, id: createId() } })
}

export function showSaveError(store: AppStore, error: unknown): void {
  const message = getUserMessage(
    error,
    'That change couldn’t be saved. Check that your phone has free space, then try again.',
  )
  showToast(store, { message, isError: true })
}

/** Runs a platform call, and shows `errorMessage` if it rejects. */
export async function runWithErrorToast(
  store: AppStore,
  errorMessage: string,
  task: () => Promise<unknown>,
): Promise<void> {
  try {
    await task()
  } catch {
    showToast(store, { message: errorMessage, isError: true })
  }
}

export function dismissToast(store: AppStore): void {
  store.setState({ toast: null })
}
