import { registerRootComponent } from 'expo'
import { useState } from 'react'
import { App } from '../App'
import { emulateNativeViews } from './browser/emulateNativeViews'
import { applyPreviewBilling } from './browser/previewBilling'
import { devServices, isBrowser } from './devServices'
import { DevMenu } from './menu/DevMenu'

const { previewOptions } = globalThis

if (isBrowser) emulateNativeViews()
if (previewOptions) void applyPreviewBilling(previewOptions)

function DevApp() {
  const [launchCount, setLaunchCount] = useState(0)
  return (
    <>
      <App key={launchCount} services={devServices} />
      {!previewOptions && <DevMenu onRelaunch={() => setLaunchCount(launchCount + 1)} />}
    </>
  )
}

registerRootComponent(DevApp)
