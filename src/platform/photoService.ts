import { Asset, requestPermissionsAsync } from 'expo-media-library'
import type { PhotoService } from '../model/services'
import { prepareExportFile } from './exportFile'

export const photoService: PhotoService = {
  async requestAddPermission() {
    const isWriteOnly = true
    return (await requestPermissionsAsync(isWriteOnly)).granted
  },

  async saveImage(fileName, pngBase64) {
    const file = prepareExportFile(fileName)
    await file.write(pngBase64, { encoding: 'base64' })
    await Asset.create(file.uri)
  },
}
