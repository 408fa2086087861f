import * as Linking from 'expo-linking'
import type { LinkService } from '../model/services'

export const linkService: LinkService = {
  openUrl: Linking.openURL,
  openSettings: Linking.openSettings,
  getInitialUrl: Linking.getInitialURL,
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
