import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { DURATION_MS } from '../theme/motion'
import { Card, Divider } from './Card'
import { Icon } from './Icon'
import { ListRow } from './ListRow'

interface Props {
  title: string
  subtitle: string
  isExpanded: boolean
  onToggle: () => void
  children: ReactNode
}

export function Accordion({ title, subtitle, isExpanded, onToggle, children }: Props) {
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: withTiming(isExpanded ? '180deg' : '0deg', { duration: DURATION_MS.short }) },
    ],
  }))
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={subtitle}
        isExpanded={isExpanded}
        onPress={onToggle}
        trailing={
          <Animated.View style={chevronStyle}>
            <Icon name="chevron-down" size={18} color="textMuted" />
          </Animated.View>
        }
      />
      {isExpanded && (
        <Animated.View entering={FadeIn.duration(DURATION_MS.medium)}>
          <Divider />
          {children}
        </Animated.View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
})
