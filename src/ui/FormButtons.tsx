import { Button } from './Button'
import { Row } from './Stack'

interface Props {
  onSave: () => void
  onDelete?: () => void
}

export function FormButtons({ onSave, onDelete }: Props) {
  return (
    <Row gap="md">
      {onDelete && <Button fill tone="danger" label="Delete" onPress={onDelete} />}
      <Button fill label="Save" onPress={onSave} />
    </Row>
  )
}
