import type { CategoryDetails } from '../gradebook/categoryUpdates'
import { AddRow } from '../ui/AddRow'
import { ListCard } from '../ui/Card'
import { IconBadge } from '../ui/IconBadge'
import { ListRow } from '../ui/ListRow'
import { SectionHeader } from '../ui/SectionHeader'
import { instantiateTemplate, type CategoryTemplate } from './categoryTemplates'

const TEMPLATE_ICONS = {
  typical: 'pie-chart-outline',
  totalPoints: 'calculator-outline',
  copy: 'copy-outline',
} as const

interface Props {
  templates: CategoryTemplate[]
  onSelect: (categories: CategoryDetails[]) => void
  onCreateOwn: () => void
}

export function CategoryTemplateList({ templates, onSelect, onCreateOwn }: Props) {
  return (
    <>
      <SectionHeader title="How is this class graded?" />
      <ListCard>
        {templates.map((template) => (
          <ListRow
            key={template.description}
            title={template.title}
            subtitle={template.description}
            leading={<IconBadge icon={TEMPLATE_ICONS[template.kind]} />}
            onPress={() => onSelect(instantiateTemplate(template))}
          />
        ))}
        <AddRow label="Enter my own categories" onPress={onCreateOwn} />
      </ListCard>
    </>
  )
}
