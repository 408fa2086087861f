import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { useMemo } from 'react'
import { useTheme } from '../theme/ThemeProvider'
import { RootStack } from './RootStack'

export function AppNavigator() {
  const { colors, isDark } = useTheme()
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme
    const { background, border, text, accent } = colors
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, text, card: background, primary: accent },
    }
  }, [colors, isDark])

  return (
    <NavigationContainer theme={navigationTheme}>
      <RootStack />
    </NavigationContainer>
  )
}
