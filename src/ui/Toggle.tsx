import type { ReactNode } from 'react'
import { Switch } from 'react-native'
import { useTheme } from '../theme/ThemeProvider'
import { ListRow } from './ListRow'

interface Props {
  label: string
  value: boolean
  onChange: (value: boolean) => void
}

export function Toggle({ label, value, onChange }: Props) {
  const { colors } = useTheme()
  return (
    <Switch
      accessible
      // Switch passes its props straight to the native view, which does not read aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.controlThumb}
      trackColor={{ true: colors.accent, false: colors.borderStrong }}
      ios_backgroundColor={colors.borderStrong}
    />
  )
}

export function ToggleRow({
  subtitle,
  leading,
  ...toggleProps
}: Props & { subtitle?: string; leading?: ReactNode }) {
  return (
    <ListRow
      title={toggleProps.label}
      subtitle={subtitle}
      leading={leading}
      trailing={<Toggle {...toggleProps} />}
    />
  )
}
