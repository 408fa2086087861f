import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import * as SystemUI from 'expo-system-ui'
import { useEffect } from 'react'
import { useTheme } from './ThemeProvider'

/** Applies the theme to the status bar and the root view, and hides the splash screen on mount. */
export function SystemChrome() {
  const { colors, isDark } = useTheme()
  useEffect(() => void SystemUI.setBackgroundColorAsync(colors.background), [colors])
  useEffect(() => void SplashScreen.hideAsync(), [])
  return <StatusBar style={isDark ? 'light' : 'dark'} />
}
