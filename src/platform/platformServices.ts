import AsyncStorage from '@react-native-async-storage/async-storage'
import { openDatabaseAsync } from 'expo-sqlite'
import { Appearance } from 'react-native'
import type { AppServices } from '../model/services'

const DATABASE_NAME = 'capward.db'

export const platformServices: AppServices = {
  openDatabase: () => openDatabaseAsync(DATABASE_NAME),
  keyValueStorage: AsyncStorage,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme),
}
