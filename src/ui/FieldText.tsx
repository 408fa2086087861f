import { Text } from './Text'
import { useAnnouncement } from './useAnnouncement'

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="footnoteMedium" color="textMuted">
      {children}
    </Text>
  )
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Text role="alert" variant="footnote" color="danger">
      {message}
    </Text>
  )
}
