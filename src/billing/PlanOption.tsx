import { ActivityIndicator, StyleSheet } from 'react-native'
import { NO_VALUE } from '../format/numbers'
import { joinSpokenParts } from '../format/text'
import type { ProductId } from '../model/billing'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { SelectionMark } from '../ui/SelectionMark'
import { Column } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'
import { PLAN_LABELS } from './billingLabels'

interface Props {
  productId: ProductId
  /** Undefined until the store has answered. */
  price: string | undefined
  isLoading: boolean
  isSelected: boolean
  onPress: () => void
}

export function PlanOption({ productId, price, isLoading, isSelected, onPress }: Props) {
  const { colors } = useTheme()
  const { name, renewal } = PLAN_LABELS[productId]
  const textColor = isSelected ? 'onInverse' : 'onGradient'
  const backgroundColor = isSelected ? colors.inverseSurface : colors.gradientHighlight

  return (
    <Touchable
      role="radio"
      aria-label={joinSpokenParts(name, price, renewal)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { backgroundColor, borderColor: colors.gradientBorder }]}
    >
      <SelectionMark isSelected={isSelected} color={isSelected ? 'gradientStart' : textColor} />
      <Column fill>
        <Text variant="title" color={textColor}>
          {name}
        </Text>
        <Text variant="footnote" color={isSelected ? 'onInverseMuted' : 'onGradientMuted'}>
          {renewal}
        </Text>
      </Column>
      {isLoading ? (
        <ActivityIndicator color={colors[textColor]} />
      ) : (
        <Text variant="title" color={textColor} isCompact>
          {price ?? NO_VALUE}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
})
