import { StyleSheet, View } from 'react-native'
import { TONES, type Tone } from '../theme/colors'
import { RADII } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Text } from './Text'

export interface TagProps {
  label: string
  tone?: Tone
}

export function Tag({ label, tone = 'accent' }: TagProps) {
  const { colors } = useTheme()
  const { foreground, background } = TONES[tone]
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} isCompact>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.full },
})
