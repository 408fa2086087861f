import { StyleSheet } from 'react-native'
import type { ColorName } from '../theme/colors'
import { MIN_TOUCH_SIZE, RADII } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconGlyph } from './Icon'
import { Touchable } from './Touchable'

interface Props {
  icon: IconGlyph
  label: string
  onPress: () => void
  variant?: 'outlined' | 'plain'
  color?: ColorName
}

export function IconButton({ icon, label, onPress, variant = 'outlined', color }: Props) {
  const { colors } = useTheme()
  const outline = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface }
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outlined' && outline]}
    >
      <Icon name={icon} size={variant === 'outlined' ? 21 : 24} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
})
