import type { AppStore } from './appStore'
import { runWithErrorToast } from './toastActions'

export function openExternalUrl(store: AppStore, url: string): Promise<void> {
  return runWithErrorToast(store, `Your phone couldn’t open ${url}`, () =>
    store.services.links.openUrl(url),
  )
}

export function openPhoneSettings(store: AppStore): Promise<void> {
  return runWithErrorToast(store, 'Open your phone’s Settings app and choose Capward.', () =>
    store.services.links.openSettings(),
  )
}
