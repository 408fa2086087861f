import * as Clipboard from 'expo-clipboard'
import { Share } from 'react-native'
import type { SharingService } from '../model/services'

export const sharingService: SharingService = {
  // A link goes in `message`, because Android ignores the `url` field.
  shareText: (message) => Share.share({ message }),
  readClipboardText: () => Clipboard.getStringAsync(),
  copyImage: (pngBase64) => Clipboard.setImageAsync(pngBase64),
}
