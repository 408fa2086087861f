export const DURATION_MS = { press: 120, short: 180, medium: 260, long: 360 } as const

export const PRESSED_SCALE = 0.97
