import { registerRootComponent } from 'expo'
import { useState } from 'react'
import { Platform } from 'react-native'
import { App } from '../App'
import type { AppServices } from '../src/model/services'
import { platformServices } from '../src/platform/platformServices'
import { browserServices } from './browser/browserServices'
import { emulateNativeViews } from './browser/emulateNativeViews'
import { DevMenu } from './menu/DevMenu'

const isBrowser = Platform.OS === 'web'
if (isBrowser) emulateNativeViews()

const services: AppServices = {
  ...platformServices,
  ...(isBrowser && browserServices),
}

function DevApp() {
  const [launchCount, setLaunchCount] = useState(0)
  const isScreenshotRun = globalThis.previewOptions !== undefined
  return (
    <>
      <App key={launchCount} services={services} />
      {!isScreenshotRun && (
        <DevMenu services={services} onRelaunch={() => setLaunchCount(launchCount + 1)} />
      )}
    </>
  )
}

registerRootComponent(DevApp)
