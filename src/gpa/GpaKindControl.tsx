import { GPA_KINDS, type GpaKind } from '../model/goal'
import { SegmentedControl } from '../ui/SegmentedControl'
import { GPA_KIND_LABELS } from './gpaLabels'

const OPTIONS = GPA_KINDS.map((kind) => ({ value: kind, label: GPA_KIND_LABELS[kind] }))

interface Props {
  value: GpaKind
  onChange: (kind: GpaKind) => void
}

export function GpaKindControl(props: Props) {
  return <SegmentedControl label="Kind of GPA" options={OPTIONS} {...props} />
}
