import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { Tone } from '../theme/colors'
import { SPACING } from '../theme/layout'
import { Card } from './Card'
import type { IconGlyph } from './Icon'
import { IconBadge } from './IconBadge'
import { Column } from './Stack'
import { Text } from './Text'

interface Props {
  title: string
  message: string
  icon?: IconGlyph
  tone?: Tone
  /** Shown in place of `icon`. */
  illustration?: ReactNode
  /** The buttons that lead out of the state. */
  children?: ReactNode
}

export function EmptyState({ title, message, icon, tone, illustration, children }: Props) {
  return (
    <Card>
      <Column gap="md" align="center" style={styles.body}>
        {icon && <IconBadge icon={icon} tone={tone} size={56} />}
        {illustration}
        <Column gap="xs" style={styles.text}>
          <Text role="heading" variant="subheading" align="center">
            {title}
          </Text>
          <Text variant="footnote" color="textMuted" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.sm },
  text: { alignSelf: 'stretch' },
})
