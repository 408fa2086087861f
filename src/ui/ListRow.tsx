import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { joinSpokenParts } from '../format/text'
import type { ColorName } from '../theme/colors'
import { SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from './Icon'
import { Column } from './Stack'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface Props {
  title: string
  subtitle?: string | null
  titleColor?: ColorName
  leading?: ReactNode
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode
  /** Defaults to `title` followed by `subtitle`. */
  spokenLabel?: string
  onPress?: () => void
  /** Shows a spinner in place of `trailing`. */
  isLoading?: boolean
  /** Set it on a row that shows and hides other content. */
  isExpanded?: boolean
}

export function Chevron() {
  return <Icon name="chevron-forward" size={18} color="textMuted" />
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  onPress,
  trailing = onPress && <Chevron />,
  spokenLabel = joinSpokenParts(title, subtitle),
  isLoading,
  isExpanded,
}: Props) {
  const { colors } = useTheme()
  const content = (
    <>
      {leading}
      <Column fill>
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="footnote" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {isLoading ? <ActivityIndicator color={colors.accent} /> : trailing}
    </>
  )
  if (!onPress) return <View style={styles.row}>{content}</View>
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-expanded={isExpanded}
      aria-busy={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
})
