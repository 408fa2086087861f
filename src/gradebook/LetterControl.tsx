import type { PassingLetter } from '../model/letter'
import { listCutoffs, type RuleSet } from '../model/ruleSet'
import { formatLetter, formatSpokenLetter } from '../rules/letterLabels'
import { SectionHeader } from '../ui/SectionHeader'
import { SegmentedControl } from '../ui/SegmentedControl'

const LABEL = 'The grade I want'

interface Props {
  ruleSet: RuleSet
  value: PassingLetter
  onChange: (letter: PassingLetter) => void
}

export function LetterControl({ ruleSet, value, onChange }: Props) {
  const options = listCutoffs(ruleSet).map(({ letter }) => ({
    value: letter,
    label: formatLetter(letter),
    spokenLabel: formatSpokenLetter(letter),
  }))
  return (
    <>
      <SectionHeader title={LABEL} />
      <SegmentedControl label={LABEL} options={options} value={value} onChange={onChange} />
    </>
  )
}
