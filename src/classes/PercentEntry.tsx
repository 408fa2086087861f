import { useRef, useState } from 'react'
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

interface Props {
  ruleSet: RuleSet
  onSubmit: (percent: number) => void
  onCancel: () => void
}

export function PercentEntry({ ruleSet, onSubmit, onCancel }: Props) {
  const [text, setText] = useState('')
  const [isErrorVisible, setIsErrorVisible] = useState(false)
  const inputRef = useRef<TextInputInstance>(null)
  const result = percentField.safeParse(text)

  function submitPercent() {
    setIsErrorVisible(!result.success)
    if (!result.success) return
    setText('')
    inputRef.current?.focus()
    onSubmit(result.data)
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Final grade as a percent"
        variant="subheading"
        isNumeric
        autoFocus
        // Keeps the keyboard open for the next class.
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={text.trim() ? submitPercent : onCancel}
        error={isErrorVisible ? result.error?.issues[0]?.message : undefined}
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
