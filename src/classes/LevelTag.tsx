import type { Level } from '../model/course'
import { LEVEL_LABELS } from '../rules/ruleLabels'
import { Tag } from '../ui/Tag'

export function LevelTag({ level }: { level: Level }) {
  if (level === 'regular') return null
  return <Tag label={LEVEL_LABELS[level]} tone={level === 'honors' ? 'secondary' : 'accent'} />
}
