import type { AppServices } from '../../src/model/services'
import { openPreviewDatabase } from './previewDatabase'

/** Stand-ins for the services that a browser lacks. */
export const browserServices: Partial<AppServices> = {
  openDatabase: openPreviewDatabase,
  setNativeTheme: (theme) => {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme
  },
}
