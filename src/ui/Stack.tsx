import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native'
import { SPACING } from '../theme/layout'

interface Props extends ViewProps {
  gap?: keyof typeof SPACING
  align?: ViewStyle['alignItems']
  justify?: ViewStyle['justifyContent']
  /** Takes the free space of the parent. */
  fill?: boolean
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: Props) {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify }
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />
}

/** `gap` is horizontal only. */
export function Row({ align = 'center', gap, wrap, style, ...props }: Props & { wrap?: boolean }) {
  const rowStyle = [styles.row, gap && { columnGap: SPACING[gap] }, wrap && styles.wrap, style]
  return <Column align={align} style={rowStyle} {...props} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
})
