import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme()
  const surface = { backgroundColor: colors.surface, borderColor: colors.border }
  return <View style={[styles.card, surface, style]} {...viewProps} />
}

export function Divider() {
  const { colors } = useTheme()
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />
}

/** A card of rows, with a divider between each pair of children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  list: { gap: 0, paddingVertical: 0 },
  divider: { height: 1 },
})
