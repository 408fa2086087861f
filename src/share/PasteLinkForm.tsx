import { useState } from 'react'
import { Button } from '../ui/Button'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { decodeShareLink, MAX_SHARE_TEXT_LENGTH } from './shareLink'
import { SHARE_FAILURE_MESSAGES, UNREADABLE_SHARE_TITLE } from './UnreadableShare'

// One character over the limit, so that oversized text is refused rather than silently cut.
const MAX_FIELD_LENGTH = MAX_SHARE_TEXT_LENGTH + 1

interface Props {
  readClipboardText: () => Promise<string>
  onSubmit: (shareText: string) => void
}

export function PasteLinkForm({ readClipboardText, onSubmit }: Props) {
  const [text, setText] = useState('')
  const [error, setError] = useState<string>()

  function submitText(shareText: string) {
    const result = decodeShareLink(shareText)
    if (result.ok) onSubmit(shareText)
    else setError(`${UNREADABLE_SHARE_TITLE}. ${SHARE_FAILURE_MESSAGES[result.reason]}`)
  }

  async function submitClipboard() {
    // iOS returns no text when the student denies its paste prompt.
    const clipboardText = await readClipboardText().catch(() => '')
    if (clipboardText) submitText(clipboardText)
    else setError('There’s nothing to paste. Copy your friend’s message first.')
  }

  return (
    <>
      <Text color="textMuted">Copy your friend’s whole message. Capward finds the link in it.</Text>
      <TextField
        label="Your friend’s message"
        placeholder="capward://share…"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_FIELD_LENGTH}
        value={text}
        onChangeText={setText}
        error={error}
      />
      <Row gap="md">
        <Button
          fill
          tone="accent"
          icon="clipboard-outline"
          label="Paste"
          onPress={submitClipboard}
        />
        <Button
          fill
          label="Compare"
          disabled={text.trim() === ''}
          onPress={() => submitText(text)}
        />
      </Row>
    </>
  )
}
