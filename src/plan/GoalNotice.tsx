import { Notice } from '../ui/Notice'
import { getGoalNotice } from './goalLabels'
import type { GoalStatus } from './goalStatus'
import type { Plan } from './plan'

interface Props {
  plan: Plan
  status: GoalStatus
  onTryUpgrades: () => void
}

export function GoalNotice({ plan, status, onTryUpgrades }: Props) {
  const hasUpgrades = status.state === 'aboveCeiling' && status.upgrades !== null
  return (
    <Notice
      {...getGoalNotice(plan, status)}
      action={hasUpgrades ? { label: 'Try it in What if', onPress: onTryUpgrades } : undefined}
    />
  )
}
