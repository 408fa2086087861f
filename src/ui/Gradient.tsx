import { LinearGradient } from 'expo-linear-gradient'
import type { PropsWithChildren } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'

export function Gradient(viewProps: ViewProps) {
  const { colors } = useTheme()
  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      {...viewProps}
    />
  )
}

/** For the primary figure of a screen. Use at most one per screen. */
export function GradientCard({ children }: PropsWithChildren) {
  return <Gradient style={styles.card}>{children}</Gradient>
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADII.gradientCard,
  },
})
