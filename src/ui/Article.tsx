import type { ReactNode } from 'react'
import { Card } from './Card'
import { Screen } from './Screen'
import { StepTitle } from './ScreenTitle'
import { Column } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  subtitle: string
  sections: { heading: string; body: string }[]
  children?: ReactNode
}

/** A screen of reading matter, one card per section. */
export function Article({ title, subtitle, sections, children }: Props) {
  return (
    <Screen>
      <StepTitle title={title} subtitle={subtitle} />
      {sections.map(({ heading, body }) => (
        <Card key={heading}>
          <Column gap="xs">
            <Text role="heading" variant="title">
              {heading}
            </Text>
            <Text color="textMuted">{body}</Text>
          </Column>
        </Card>
      ))}
      {children}
    </Screen>
  )
}
