import { Platform } from 'react-native'
import type { AppServices } from '../src/model/services'
import { platformServices } from '../src/platform/platformServices'
import { browserServices } from './browser/browserServices'
import { createFakeBilling } from './fakeBilling'

export const isBrowser = Platform.OS === 'web'

export const fakeBilling = createFakeBilling(platformServices.keyValueStorage)

/** On a phone only billing is replaced. */
export const devServices: AppServices = {
  ...platformServices,
  ...(isBrowser && browserServices),
  billing: fakeBilling,
}
