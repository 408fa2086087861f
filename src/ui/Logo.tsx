import Svg, { Circle, G, Path } from 'react-native-svg'
import { lightColors } from '../theme/colors'

/** The shapes of assets/logo.svg, in a 100 × 100 box. */
export function LogoShapes({ color }: { color: string }) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d="M50 12 92 33 50 54 8 33Z" fill={color} stroke={color} strokeWidth={6} />
      <Path d="M27 87 50 70 73 87" fill="none" stroke={color} strokeWidth={11} />
      <Path d="M88 36v20" stroke={lightColors.logoTassel} strokeWidth={4} />
      <Circle cx={88} cy={60} r={5.5} fill={lightColors.logoTassel} />
    </G>
  )
}

export function Logo({ size, color }: { size: number; color: string }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <LogoShapes color={color} />
    </Svg>
  )
}
