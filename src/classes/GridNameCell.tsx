import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '../theme/ThemeProvider'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  classId: string
  name: string
  description: string
  height: number
  isWrapped: boolean
  onPress: (classId: string) => void
}

export const GridNameCell = memo(function GridNameCell({
  classId,
  name,
  description,
  height,
  isWrapped,
  onPress,
}: Props) {
  const { colors } = useTheme()
  return (
    <View style={[styles.slot, { height, borderColor: colors.border }]}>
      <Touchable
        aria-label={`Edit ${name}, ${description}`}
        onPress={() => onPress(classId)}
        style={styles.button}
      >
        <Text
          variant={isWrapped ? 'footnoteMedium' : 'bodyMedium'}
          numberOfLines={isWrapped ? 2 : 1}
          isCompact
        >
          {name}
        </Text>
        <Text
          variant={isWrapped ? 'caption' : 'footnote'}
          color="textMuted"
          numberOfLines={1}
          isCompact
        >
          {description}
        </Text>
      </Touchable>
    </View>
  )
})

const styles = StyleSheet.create({
  slot: { borderTopWidth: 1 },
  button: { flex: 1, justifyContent: 'center' },
})
