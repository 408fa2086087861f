import { useImperativeHandle, useRef, useState, type Ref } from 'react'
import type { TextInputInstance } from 'react-native'
import { createDecimalField } from '../format/decimalField'
import { percentSchema } from '../model/course'
import type { RuleSet } from '../model/ruleSet'
import { formatLetter } from '../rules/letterLabels'
import { getLetterForPercent } from '../rules/letters'
import { Button } from '../ui/Button'
import { Row } from '../ui/Stack'
import { Tag } from '../ui/Tag'
import { TextField } from '../ui/TextField'

const percentField = createDecimalField(percentSchema)

export interface PercentEntryHandle {
  /** Submits the typed text, if any. Returns false, and shows the error, when it is invalid. */
  submitTypedText(): boolean
}

interface Props {
  courseId: string
  ruleSet: RuleSet
  onSubmit: (percent: number) => void
  onCancel: () => void
  ref: Ref<PercentEntryHandle>
}

export function PercentEntry({ courseId, ruleSet, onSubmit, onCancel, ref }: Props) {
  // The field stays mounted from course to course to keep the keyboard open, but its text does not.
  const [draft, setDraft] = useState({ courseId, text: '', isSubmitted: false })
  const { text, isSubmitted } =
    draft.courseId === courseId ? draft : { text: '', isSubmitted: false }
  const inputRef = useRef<TextInputInstance>(null)
  const result = percentField.safeParse(text)
  const isBlank = text.trim() === ''

  function submitPercent(): boolean {
    setDraft({ courseId, text: result.success ? '' : text, isSubmitted: !result.success })
    inputRef.current?.focus()
    if (result.success) onSubmit(result.data)
    return result.success
  }
  useImperativeHandle(ref, () => ({ submitTypedText: () => isBlank || submitPercent() }))

  return (
    <>
      <TextField
        ref={inputRef}
        label="Final grade as a percent"
        variant="subheading"
        isNumeric
        autoFocus
        submitBehavior="submit"
        value={text}
        onChangeText={(nextText) => setDraft({ courseId, text: nextText, isSubmitted })}
        onSubmitEditing={isBlank ? onCancel : submitPercent}
        error={isSubmitted ? result.error?.issues[0]?.message : undefined}
        trailing={
          result.success && <Tag label={formatLetter(getLetterForPercent(result.data, ruleSet))} />
        }
      />
      <Row gap="md">
        <Button fill tone="accent" label="Use letters" onPress={onCancel} />
        <Button fill label="Save" onPress={submitPercent} />
      </Row>
    </>
  )
}
