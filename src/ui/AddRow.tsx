import type { ReactNode } from 'react'
import { Icon } from './Icon'
import type { LabeledAction } from './labeledAction'
import { ListRow } from './ListRow'

interface Props extends LabeledAction {
  trailing?: ReactNode
}

export function AddRow({ label, trailing = null, ...rowProps }: Props) {
  return (
    <ListRow
      title={label}
      titleColor="accent"
      leading={<Icon name="add-circle-outline" size={24} color="accent" />}
      trailing={trailing}
      {...rowProps}
    />
  )
}
