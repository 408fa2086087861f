import AsyncStorage from '@react-native-async-storage/async-storage'
import { openDatabaseAsync } from 'expo-sqlite'
import { Appearance } from 'react-native'
import { storeBillingModule } from '../../modules/store-billing'
import type { AppServices } from '../model/services'
import { linkService } from './linkService'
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
}
