import type { Colors } from './colors'

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const RADII = {
  cell: 12,
  input: 14,
  button: 16,
  card: 18,
  gradientCard: 22,
  tabBar: 22,
  sheet: 24,
  full: 999,
} as const

export const MIN_TOUCH_SIZE = 44
export const TAB_BAR_HEIGHT = 66

export function getFloatingShadow(colors: Colors) {
  return { boxShadow: `0 6px 20px ${colors.shadow}` }
}
