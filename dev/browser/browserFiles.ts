import { getDocumentAsync } from 'expo-document-picker'
import { Base64 } from 'js-base64'
import type { FileService, PhotoService } from '../../src/model/services'
import { hasFault } from './previewOptions'

export function createPngBlob(pngBase64: string): Blob {
  return new Blob([new Uint8Array(Base64.toUint8Array(pngBase64))], { type: 'image/png' })
}

function downloadFile(fileName: string, content: BlobPart) {
  const href = URL.createObjectURL(new Blob([content]))
  Object.assign(document.createElement('a'), { href, download: fileName }).click()
  URL.revokeObjectURL(href)
}

/** Downloads stand in for the share sheet. A PDF downloads as the HTML that expo-print gets. */
export const browserFiles: FileService = {
  sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html),
  shareJson: async (fileName, json) => downloadFile(fileName, json),
  async pickTextFile(assertSize) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    if (!file) return null
    assertSize(file.size)
    return file.text()
  },
}

export const browserPhotos: PhotoService = {
  requestAddPermission: async () => !hasFault('photoPermission'),
  saveImage: async (fileName, pngBase64) => downloadFile(fileName, createPngBlob(pngBase64)),
}
