import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { Platform, StyleSheet, View } from 'react-native'
import type { TabParams } from '../model/routes'
import { getFloatingShadow, RADII, SPACING, TAB_BAR_HEIGHT } from '../theme/layout'
import { useTheme } from '../theme/ThemeProvider'
import { Icon } from '../ui/Icon'
import { useBottomInset } from '../ui/insets'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const TAB_ICONS = { Home: 'home', Grades: 'grid', Plan: 'flag', Schools: 'school' } as const

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { colors } = useTheme()
  const bottom = useBottomInset()
  const underlay = { height: bottom + TAB_BAR_HEIGHT / 2, backgroundColor: colors.background }
  const surface = { bottom, backgroundColor: colors.surface, borderColor: colors.border }

  return (
    <>
      <View style={[styles.underlay, underlay]} />
      <View role="tablist" style={[styles.bar, surface, getFloatingShadow(colors)]}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index
          const icon = TAB_ICONS[name as keyof TabParams]
          const color = isSelected ? 'onAccent' : 'textMuted'
          return (
            <Touchable
              key={key}
              // iOS has no trait for a tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && { backgroundColor: colors.accent }]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text variant="caption" color={color} numberOfLines={1} isCompact>
                {name}
              </Text>
            </Touchable>
          )
        })}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  // Hides the content that would otherwise scroll past below the bar.
  underlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: 6,
    borderWidth: 1,
    borderRadius: RADII.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.button },
})
