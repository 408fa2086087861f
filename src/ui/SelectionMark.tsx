import type { ColorName } from '../theme/colors'
import { Icon } from './Icon'

interface Props {
  isSelected: boolean
  color?: ColorName
}

export function SelectionMark({ isSelected, color = isSelected ? 'accent' : 'textMuted' }: Props) {
  return <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color={color} />
}
