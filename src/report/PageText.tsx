import { Text as SvgText, type TextProps } from 'react-native-svg'
import { lightColors, type ColorName } from '../theme/colors'
import { FONT_FAMILY } from '../theme/typography'
import { truncateText } from './truncateText'

interface Props extends Pick<TextProps, 'textAnchor'> {
  x?: number
  /** The baseline. */
  y: number
  size: number
  weight?: keyof typeof FONT_FAMILY
  color?: ColorName
  maxWidth?: number
  children: string
}

/** The page always uses the light colors. */
export function PageText({
  size,
  weight = 'regular',
  color = 'text',
  maxWidth,
  children,
  ...position
}: Props) {
  return (
    <SvgText
      fontFamily={FONT_FAMILY[weight]}
      fontSize={size}
      fill={lightColors[color]}
      {...position}
    >
      {maxWidth ? truncateText(children, size, maxWidth) : children}
    </SvgText>
  )
}
