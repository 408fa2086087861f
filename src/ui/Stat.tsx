import { joinSpokenParts } from '../format/text'
import { Column } from './Stack'
import { Text } from './Text'

interface Props {
  label: string
  value: string
  align?: 'left' | 'center'
  isOnGradient?: boolean
}

/** A labeled figure. Several of them share the width of a `Row` with `align="stretch"`. */
export function Stat({ label, value, align = 'left', isOnGradient }: Props) {
  return (
    <Column fill justify="space-between" accessible aria-label={joinSpokenParts(label, value)}>
      <Text
        variant="caption"
        color={isOnGradient ? 'onGradientMuted' : 'textMuted'}
        align={align}
        numberOfLines={2}
        isCompact
      >
        {label}
      </Text>
      <Text variant="subheading" color={isOnGradient ? 'onGradient' : 'text'} align={align}>
        {value}
      </Text>
    </Column>
  )
}
