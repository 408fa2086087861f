import { getDocumentAsync } from 'expo-document-picker'
import { File } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import type { FileService } from '../model/services'
import { prepareExportFile } from './exportFile'

export const fileService: FileService = {
  async sharePdf(fileName, html) {
    const file = prepareExportFile(fileName)
    // The default page is US Letter without margins. expo-print gives its file a random name.
    const { uri } = await printToFileAsync({ html })
    await new File(uri).move(file)
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },

  async shareJson(fileName, json) {
    const file = prepareExportFile(fileName)
    await file.write(json)
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
  },

  async pickTextFile(assertSize) {
    // No MIME filter: mail and cloud apps often report a JSON file as application/octet-stream.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0]
    if (!asset) return null
    const cachedCopy = new File(asset.uri)
    try {
      assertSize(cachedCopy.size)
      return await cachedCopy.text()
    } finally {
      cachedCopy.delete()
    }
  },
}
