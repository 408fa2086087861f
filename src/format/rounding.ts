const NOISE_SCALE = 1e9

/** Removes floating-point noise (89.99999999999999 becomes 90). Call it before any comparison. */
export function removeFloatNoise(value: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(value * NOISE_SCALE) / NOISE_SCALE + 0
}

export function isAtLeast(value: number, minimum: number): boolean {
  return removeFloatNoise(value - minimum) >= 0
}

function applyRounding(round: (value: number) => number, value: number, decimalCount: number) {
  const scale = 10 ** decimalCount
  return round(removeFloatNoise(value * scale)) / scale + 0
}

export function roundHalfUp(value: number, decimalCount: number): number {
  return applyRounding(Math.round, value, decimalCount)
}

export function roundDown(value: number, decimalCount: number): number {
  return applyRounding(Math.floor, value, decimalCount)
}

export function roundUp(value: number, decimalCount: number): number {
  return applyRounding(Math.ceil, value, decimalCount)
}
