import type { ReactNode } from 'react'
import { Button } from '../Button'
import { Text } from '../Text'
import { Sheet } from './Sheet'

interface Props {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
  onCancel: () => void
  /** Shown between the message and the buttons. */
  children?: ReactNode
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <Text color="textMuted">{message}</Text>
      {children}
      <Button
        tone={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button tone="neutral" label={cancelLabel} onPress={onCancel} />
    </Sheet>
  )
}
