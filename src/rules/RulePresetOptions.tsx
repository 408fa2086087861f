import { joinDetails } from '../format/text'
import { OptionCard } from '../ui/OptionCard'
import { describePreset } from './ruleLabels'
import { DEFAULT_LETTER_POINTS, getDefaultCutoffs, RULE_PRESETS, type RulePreset } from './ruleSets'

function describePresetExample(preset: RulePreset): string {
  const cutoffs = getDefaultCutoffs(preset)
  return preset.plusMinus
    ? joinDetails(`A− starts at ${cutoffs['A-']}`, `A− is worth ${DEFAULT_LETTER_POINTS['A-']}`)
    : joinDetails(`A starts at ${cutoffs.A}`, 'A, B, C')
}

interface Props {
  value: RulePreset
  onChange: (preset: RulePreset) => void
}

export function RulePresetOptions({ value, onChange }: Props) {
  return RULE_PRESETS.map((preset) => (
    <OptionCard
      key={describePreset(preset)}
      title={describePreset(preset)}
      subtitle={describePresetExample(preset)}
      isSelected={preset === value}
      onPress={() => onChange(preset)}
    />
  ))
}
