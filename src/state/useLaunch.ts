import { useEffect, useState } from 'react'
import type { ThemePreference } from '../model/preferences'
import type { AppServices } from '../model/services'
import { loadPreferences } from '../storage/keyValues'
import { NewerSchemaError } from '../storage/prepareDatabase'
import { openAppStore, type AppStore } from './appStore'
import { checkEntitlementAtLaunch } from './billingActions'

type LaunchResult =
  | { status: 'ready'; store: AppStore }
  | { status: 'databaseError' | 'newerVersion'; theme: ThemePreference }

async function launchApp(services: AppServices): Promise<LaunchResult> {
  try {
    const store = await openAppStore(services)
    await checkEntitlementAtLaunch(store)
    return { status: 'ready', store }
  } catch (error) {
    const { theme } = await loadPreferences(services.keyValueStorage)
    return { status: error instanceof NewerSchemaError ? 'newerVersion' : 'databaseError', theme }
  }
}

/** `result` is null until the first attempt settles. */
export function useLaunch(services: AppServices) {
  const [result, setResult] = useState<LaunchResult | null>(null)
  const [isLoading, setIsLoading] = useState(true)

  useEffect(() => {
    if (!isLoading) return
    void launchApp(services).then((nextResult) => {
      setResult(nextResult)
      setIsLoading(false)
    })
  }, [services, isLoading])

  return { result, isLoading, retryLaunch: () => setIsLoading(true) }
}
