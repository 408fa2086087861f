import type { AppServices } from '../../src/model/services'
import { isShareUrl } from '../../src/share/shareLink'
import { createIncomingLinks } from '../incomingLinks'
import { browserFiles, browserPhotos, createPngBlob } from './browserFiles'
import { captureSvg } from './captureSvg'
import { openPreviewDatabase } from './previewDatabase'
import { hasFault, throwIfFault } from './previewOptions'

const { addUrlListener, deliverUrl } = createIncomingLinks()

/** Stand-ins for the services that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  openDatabase: openPreviewDatabase,
  links: {
    openUrl: async (url) => (isShareUrl(url) ? deliverUrl(url) : window.open(url)),
    openSettings: async () => window.alert('On a phone, this opens Capward in Settings.'),
    getInitialUrl: async () => globalThis.previewOptions?.initialUrl ?? null,
    addUrlListener,
  },
  sharing: {
    // The clipboard stands in for the share sheet.
    shareText: (message) => navigator.clipboard.writeText(message),
    readClipboardText: () => navigator.clipboard.readText(),
    copyImage: (pngBase64) =>
      navigator.clipboard.write([new ClipboardItem({ 'image/png': createPngBlob(pngBase64) })]),
  },
  files: browserFiles,
  photos: browserPhotos,
  async captureView(viewRef) {
    throwIfFault('capture')
    if (hasFault('captureHang')) await new Promise(() => {})
    // In the browser, the ref of a View is its DOM element.
    return captureSvg(viewRef.current as unknown as HTMLElement)
  },
  setNativeTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
  },
}
