import { createContext, use, type ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import type { ThemePreference } from '../model/preferences'
import { darkColors, lightColors, type Colors } from './colors'

interface Theme {
  isDark: boolean
  colors: Colors
}

const LIGHT_THEME: Theme = { isDark: false, colors: lightColors }
const DARK_THEME: Theme = { isDark: true, colors: darkColors }

const ThemeContext = createContext(LIGHT_THEME)

interface Props {
  preference: ThemePreference
  children: ReactNode
}

export function ThemeProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme()
  const scheme = preference === 'system' ? systemScheme : preference
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  )
}

export function useTheme(): Theme {
  return use(ThemeContext)
}
