import type { NavigationContainerRef } from '@react-navigation/native'
import { useEffect, useRef } from 'react'
import type { RootStackParams } from '../model/routes'
import { isShareUrl } from '../share/shareLink'
import { useAppStore } from '../state/storeContext'
import { useStableCallback } from '../ui/useStableCallback'

/**
 * Opens Compare for an incoming share link. A link that arrives at the Paywall or during setup
 * stays pending. Call the returned function whenever the navigation state changes.
 */
export function useShareLinks(navigationRef: NavigationContainerRef<RootStackParams>): () => void {
  const { links } = useAppStore().services
  const pendingUrlRef = useRef<string | null>(null)

  const openPendingLink = useStableCallback(() => {
    const shareText = pendingUrlRef.current
    const areTabsOpen =
      navigationRef.isReady() && navigationRef.getRootState()?.routes[0]?.name === 'Tabs'
    if (shareText === null || !areTabsOpen) return
    pendingUrlRef.current = null
    navigationRef.navigate('Compare', { shareText })
  })

  useEffect(() => {
    function handleUrl(url: string | null) {
      if (url === null || !isShareUrl(url)) return
      pendingUrlRef.current = url
      openPendingLink()
    }
    void links.getInitialUrl().then(handleUrl)
    return links.addUrlListener(handleUrl)
  }, [links, openPendingLink])

  return openPendingLink
}
