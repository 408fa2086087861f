import type { AppServices } from '../../src/model/services'
import { isShareUrl } from '../../src/share/shareLink'
import { createIncomingLinks } from '../incomingLinks'
import { openPreviewDatabase } from './previewDatabase'

const { addUrlListener, deliverUrl } = createIncomingLinks()

/** Stand-ins for the services that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  openDatabase: openPreviewDatabase,
  links: {
    openUrl: async (url) => (isShareUrl(url) ? deliverUrl(url) : window.open(url)),
    getInitialUrl: async () => globalThis.previewOptions?.initialUrl ?? null,
    addUrlListener,
  },
  sharing: {
    // The clipboard stands in for the share sheet.
    shareText: (message) => navigator.clipboard.writeText(message),
    readClipboardText: () => navigator.clipboard.readText(),
  },
  setNativeTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
  },
}
