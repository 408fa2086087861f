import { StyleSheet, View, type ViewStyle } from 'react-native'
import { formatPercent, NO_VALUE } from '../format/numbers'
import { formatLetter } from '../rules/letterLabels'
import type { ColorName } from '../theme/colors'
import { MIN_TOUCH_SIZE, RADII } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'
import { useCompactFontScale } from '../ui/useCompactFontScale'
import type { CourseGrade } from './courseGrade'

interface ChipStyle {
  text: ColorName
  fill: ColorName
  border: ColorName
  borderStyle?: ViewStyle['borderStyle']
}

const CHIP_STYLES = {
  filled: { text: 'accent', fill: 'accentMuted', border: 'accentMuted' },
  muted: { text: 'textMuted', fill: 'surfaceMuted', border: 'surfaceMuted' },
  locked: { text: 'text', fill: 'surfaceMuted', border: 'surfaceMuted' },
  target: { text: 'textMuted', fill: 'surface', border: 'borderStrong', borderStyle: 'dashed' },
  selected: { text: 'accent', fill: 'surface', border: 'accent' },
  missing: { text: 'warning', fill: 'warningMuted', border: 'warningMuted' },
  error: { text: 'danger', fill: 'dangerMuted', border: 'danger' },
} satisfies Record<string, ChipStyle>

export type GradeChipVariant = keyof typeof CHIP_STYLES

const GRADE_CHIP_WIDTH = 56

interface Props {
  grade: CourseGrade | null
  variant: GradeChipVariant
  /** Without a grade, an editable chip shows a plus and any other a dash. */
  isEditable?: boolean
  width?: number
}

export function GradeChip({ grade, variant, isEditable, width }: Props) {
  const { colors } = useTheme()
  const fontScale = useCompactFontScale()
  const { text, fill, border, borderStyle = 'solid' }: ChipStyle = CHIP_STYLES[variant]
  const variantStyle = {
    width: width ?? GRADE_CHIP_WIDTH * fontScale,
    height: MIN_TOUCH_SIZE * fontScale,
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderWidth: variant === 'selected' ? 2 : 1,
    borderStyle,
  }

  return (
    <View style={[styles.chip, variantStyle]}>
      {!grade && isEditable ? (
        <Icon name="add" color={text} />
      ) : (
        <Text
          variant={variant === 'target' ? 'bodyMedium' : 'title'}
          color={text}
          isCompact
          style={styles.letter}
        >
          {grade ? formatLetter(grade.letter) : NO_VALUE}
        </Text>
      )}
      {grade && grade.percent !== null && (
        <Text variant="caption" color={text} numberOfLines={1} adjustsFontSizeToFit isCompact>
          {formatPercent(grade.percent)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.cell },
  letter: { lineHeight: 20 },
})
