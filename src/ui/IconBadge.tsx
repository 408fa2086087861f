import { StyleSheet, View } from 'react-native'
import { TONES, type Tone } from '../theme/colors'
import { useTheme } from '../theme/ThemeProvider'
import { Icon, type IconGlyph } from './Icon'

interface Props {
  icon: IconGlyph
  tone?: Tone
  size?: number
}

export function IconBadge({ icon, tone = 'accent', size = 38 }: Props) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  const shape = { width: size, height: size, borderRadius: size / 3 }
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
})
