import type { ReactNode } from 'react'
import { Text } from './Text'

export function Footnote({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  )
}
