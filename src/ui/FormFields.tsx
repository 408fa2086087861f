import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { TextField, type TextFieldProps } from './TextField'
import { ToggleRow } from './Toggle'

interface FieldBinding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>
  name: FieldPath<Input>
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  isErrorHidden,
  onChangeText,
  ...textFieldProps
}: FieldBinding<Input, Output> & TextFieldProps & { isErrorHidden?: boolean }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text)
        onChangeText?.(text)
      }}
      onBlur={onBlur}
      error={isErrorHidden ? undefined : error?.message}
      isInvalid={error !== undefined}
      {...textFieldProps}
    />
  )
}

/** A `ToggleRow` bound to a react-hook-form field. */
export function FormToggleRow<Input extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: FieldBinding<Input, Output> & { label: string; subtitle?: string }) {
  const {
    field: { value, onChange },
  } = useController({ control, name })
  return <ToggleRow value={value} onChange={onChange} {...rowProps} />
}
