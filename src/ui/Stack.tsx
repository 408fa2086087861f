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

export function Row({ align = 'center', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
})
