import { StyleSheet, useWindowDimensions } from 'react-native'
import { RADII, SPACING } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import type { IconGlyph } from '../ui/Icon'
import { IconBadge } from '../ui/IconBadge'
import type { LabeledAction } from '../ui/labeledAction'
import { Row } from '../ui/Stack'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

/** Two tiles share a row, until larger text makes this width exceed half of it. */
const MIN_TILE_WIDTH = 136

export interface Tool extends LabeledAction {
  icon: IconGlyph
}

export function ToolGrid({ tools }: { tools: Tool[] }) {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const tileStyle = {
    minWidth: MIN_TILE_WIDTH * Math.min(fontScale, 2),
    backgroundColor: colors.surface,
    borderColor: colors.border,
  }
  return (
    <Row wrap style={styles.grid}>
      {tools.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[styles.tile, tileStyle]}
        >
          <IconBadge icon={icon} />
          <Text variant="footnoteMedium" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  )
}

const styles = StyleSheet.create({
  grid: { rowGap: SPACING.sm, columnGap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  label: { flex: 1 },
})
