import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, RADII } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { IconButton } from './IconButton'
import { Row } from './Stack'
import { Text } from './Text'

interface Props {
  stepIndex: number
  stepCount: number
  onBack: () => void
}

export function StepProgress({ stepIndex, stepCount, onBack }: Props) {
  const { colors } = useTheme()
  const positionText = `${stepIndex + 1} of ${stepCount}`
  return (
    <Row gap="md" style={styles.row}>
      {stepIndex > 0 && (
        <View style={styles.backButton}>
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="plain"
            color="accent"
            onPress={onBack}
          />
        </View>
      )}
      {Array.from({ length: stepCount }, (_item, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
          ]}
        />
      ))}
      <Text aria-label={`Step ${positionText}`} variant="caption" color="textMuted" isCompact>
        {positionText}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  backButton: { marginHorizontal: -10 },
  segment: { flex: 1, height: 5, borderRadius: RADII.full },
})
