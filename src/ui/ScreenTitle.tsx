import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '../theme/layout'
import { Column, Row } from './Stack'
import { Text } from './Text'
import { useIsNarrow } from './useIsNarrow'

interface Props {
  title: string
  subtitle: string
}

/** The title of a tab. `children` are its icon buttons. */
export function TabTitle({ title, subtitle, children }: Props & { children?: ReactNode }) {
  const isNarrow = useIsNarrow()
  return (
    <Row gap="sm">
      <Column fill>
        <Text role="heading" variant={isNarrow ? 'subheading' : 'heading'} isCompact>
          {title}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'footnote'} color="textMuted" isCompact>
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  )
}

/** The question or instruction at the top of a step. */
export function StepTitle({ title, subtitle }: Props) {
  return (
    <Column gap="xs" style={styles.stepTitle}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textMuted">{subtitle}</Text>
    </Column>
  )
}

const styles = StyleSheet.create({
  stepTitle: { paddingVertical: SPACING.xs },
})
