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
  onEnterGrade: () => void
}

export function CategoryTemplateList({ templates, onSelect, onCreateOwn, onEnterGrade }: Props) {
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
      <SectionHeader title="Already know your grade?" />
      <ListCard>
        <ListRow
          title="Enter a letter or percent"
          leading={<IconBadge icon="create-outline" />}
          onPress={onEnterGrade}
        />
      </ListCard>
    </>
  )
}
