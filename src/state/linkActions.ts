import type { AppStore } from './appStore'
import { showToast } from './toastActions'

export async function openExternalUrl(store: AppStore, url: string): Promise<void> {
  try {
    await store.services.links.openUrl(url)
  } catch {
    showToast(store, { message: `Your phone couldn’t open ${url}`, isError: true })
  }
}
