import { formatList } from '../format/text'
import { TERM_SYSTEMS, type TermSystem } from '../model/term'
import { OptionCard } from '../ui/OptionCard'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'
import { getTermIndexForDate, listTermIndexes } from './calendar'
import { getTermName, TERM_SYSTEM_LABELS } from './termLabels'

interface TermChoice {
  termSystem: TermSystem
  termIndex: number
}

export function createTermChoice(termSystem: TermSystem): TermChoice {
  return { termSystem, termIndex: getTermIndexForDate(termSystem, new Date()) }
}

function listTermOptions(kind: TermSystem) {
  return listTermIndexes(kind).map((index) => ({
    value: index,
    label: getTermName({ kind, index }),
  }))
}

interface Props {
  value: TermChoice
  onChange: (choice: TermChoice) => void
}

export function TermSystemOptions({ value, onChange }: Props) {
  return (
    <>
      {TERM_SYSTEMS.map((termSystem) => (
        <OptionCard
          key={termSystem}
          title={TERM_SYSTEM_LABELS[termSystem]}
          subtitle={formatList(listTermOptions(termSystem).map(({ label }) => label))}
          isSelected={termSystem === value.termSystem}
          onPress={() => onChange(createTermChoice(termSystem))}
        />
      ))}
      <SectionHeader title="Which term are you in now?" />
      <SegmentedControl
        label="Current term"
        options={listTermOptions(value.termSystem)}
        value={value.termIndex}
        onChange={(termIndex) => onChange({ ...value, termIndex })}
      />
    </>
  )
}
