import * as Linking from 'expo-linking'
import type { LinkService } from '../model/services'

export const linkService: LinkService = {
  openUrl: Linking.openURL,
  getInitialUrl: Linking.getInitialURL,
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
}
