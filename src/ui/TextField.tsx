import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { use, useState, type ReactNode, type Ref } from 'react'
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from '../theme/typography'
import { FieldError, FieldLabel } from './FieldText'
import { InsideSheetContext } from './sheet/SheetFrame'
import { Column, Row } from './Stack'

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string
  /** Keeps `label` for screen readers only, where a column heading already names the field. */
  isLabelHidden?: boolean
  /** Opens the decimal pad. */
  isNumeric?: boolean
  error?: string
  /** Marks the field without a message, where the parent shows the message at full width. */
  isInvalid?: boolean
  /** Looks like a centered figure, with a border only while focused or invalid. */
  isFigure?: boolean
  variant?: TextVariant
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInputInstance>
}

export function TextField({
  label,
  isLabelHidden,
  isNumeric,
  error,
  isInvalid = error !== undefined,
  isFigure,
  variant = 'body',
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  // A sheet moves above the keyboard only when its own input component has the focus.
  const Input = use(InsideSheetContext)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput
  const { fontFamily, fontSize } = TYPOGRAPHY[variant]

  function getBorderColor(): string {
    if (isInvalid) return colors.danger
    if (isFocused) return colors.accent
    return isFigure ? colors.surface : colors.borderStrong
  }

  return (
    <Column gap="xs">
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <Row
        gap="sm"
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          { borderColor: getBorderColor(), backgroundColor: colors.surface },
        ]}
      >
        {leading}
        <Input
          aria-label={label}
          inputMode={isNumeric ? 'decimal' : 'text'}
          // On iOS this also adds a Done bar above the decimal pad, which has no return key.
          returnKeyType="done"
          selectTextOnFocus={isNumeric}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[
            styles.input,
            isFigure && styles.figureInput,
            { fontFamily, fontSize, color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldError message={error} />
    </Column>
  )
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  focusedFrame: { paddingHorizontal: SPACING.md - 1, paddingVertical: 0, borderWidth: 2 },
  figureInput: { textAlign: 'center' },
  // The frame shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
})
