import AsyncStorage from '@react-native-async-storage/async-storage'
import { openDatabaseAsync } from 'expo-sqlite'
import { Appearance } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { storeBillingModule } from '../../modules/store-billing'
import type { AppServices } from '../model/services'
import { fileService } from './fileService'
import { linkService } from './linkService'
import { photoService } from './photoService'
import { sharingService } from './sharingService'
import { createStoreBilling } from './storeBilling'

const DATABASE_NAME = 'capward.db'

export const platformServices: AppServices = {
  openDatabase: () => openDatabaseAsync(DATABASE_NAME),
  keyValueStorage: AsyncStorage,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
  billing: createStoreBilling(storeBillingModule),
  links: linkService,
  sharing: sharingService,
  files: fileService,
  photos: photoService,
  // useRenderInContext lets iOS capture a view that is larger than the screen.
  captureView: (viewRef) => captureRef(viewRef, { result: 'base64', useRenderInContext: true }),
}
