import type { ReactNode } from 'react'
import { EmptyState } from '../ui/EmptyState'
import type { ShareFailure } from './shareLink'

export const UNREADABLE_SHARE_TITLE = 'This share could not be read'

export const SHARE_FAILURE_MESSAGES: Record<ShareFailure, string> = {
  tooLarge: 'That text is longer than any Capward link. Copy just your friend’s message.',
  noLink: 'There’s no Capward link in that text. It starts with capward://share.',
  malformed: 'The link is cut off or damaged. Ask your friend to send it again.',
  newerVersion: 'Update Capward to open it. Your friend has a newer version.',
}

export function UnreadableShare({
  reason,
  children,
}: {
  reason: ShareFailure
  children: ReactNode
}) {
  return (
    <EmptyState
      icon="unlink-outline"
      tone="warning"
      title={UNREADABLE_SHARE_TITLE}
      message={SHARE_FAILURE_MESSAGES[reason]}
    >
      {children}
    </EmptyState>
  )
}
