import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native'
import { useMemo } from 'react'
import type { RootStackParams } from '../model/routes'
import { useTheme } from '../theme/ThemeProvider'
import { RootStack } from './RootStack'
import { useShareLinks } from './useShareLinks'

export function AppNavigator() {
  const { colors, isDark } = useTheme()
  const navigationRef = useNavigationContainerRef<RootStackParams>()
  const openPendingLink = useShareLinks(navigationRef)
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme
    const { background, border, text, accent } = colors
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, text, card: background, primary: accent },
    }
  }, [colors, isDark])

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={openPendingLink}
      onStateChange={openPendingLink}
    >
      <RootStack />
    </NavigationContainer>
  )
}
