// uuid needs crypto.getRandomValues, which Hermes does not have.
import 'react-native-get-random-values'
import * as SplashScreen from 'expo-splash-screen'
import { useLayoutEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import type { AppServices } from './src/model/services'
import { AppNavigator } from './src/navigation/AppNavigator'
import { ToastHost } from './src/screens/containers/ToastHost'
import { LaunchErrorScreen } from './src/screens/LaunchErrorScreen'
import type { AppStore } from './src/state/appStore'
import { AppStoreContext } from './src/state/storeContext'
import { useEntitlementChecks } from './src/state/useEntitlementChecks'
import { useLaunch } from './src/state/useLaunch'
import { SystemChrome } from './src/theme/SystemChrome'
import { ThemeProvider } from './src/theme/ThemeProvider'
import { useAppFonts } from './src/theme/useAppFonts'
import { ErrorBoundary } from './src/ui/ErrorBoundary'
import { SheetProvider } from './src/ui/sheet/SheetProvider'

// SystemChrome hides the splash screen once the fonts and the theme are ready.
void SplashScreen.preventAutoHideAsync()

export function App({ services }: { services: AppServices }) {
  const areFontsReady = useAppFonts()
  const { result, isLoading, retryLaunch } = useLaunch(services)
  if (!areFontsReady || !result) return null

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {result.status === 'ready' ? (
          <LaunchedApp store={result.store} />
        ) : (
          <ThemeProvider preference={result.theme}>
            <SystemChrome />
            <LaunchErrorScreen
              reason={result.status}
              isRetrying={isLoading}
              onRetry={retryLaunch}
            />
          </ThemeProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

function LaunchedApp({ store }: { store: AppStore }) {
  const theme = useStore(store, (state) => state.preferences.theme)
  useEntitlementChecks(store)
  useLayoutEffect(() => store.services.setNativeTheme(theme), [store, theme])

  return (
    <AppStoreContext value={store}>
      <ThemeProvider preference={theme}>
        <SystemChrome />
        <ErrorBoundary
          renderFallback={(retry) => <LaunchErrorScreen reason="unexpected" onRetry={retry} />}
        >
          <SheetProvider overlay={<ToastHost />}>
            <AppNavigator />
          </SheetProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </AppStoreContext>
  )
}
