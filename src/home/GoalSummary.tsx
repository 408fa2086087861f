import { Fragment } from 'react'
import { StyleSheet } from 'react-native'
import { formatGpa } from '../format/numbers'
import type { Goal } from '../model/goal'
import { GoalFigures } from '../plan/GoalFigures'
import { getGoalTag } from '../plan/goalLabels'
import { GoalNotice } from '../plan/GoalNotice'
import { listGoalStatuses } from '../plan/goalStatus'
import type { Plan } from '../plan/plan'
import { MIN_TOUCH_SIZE, SPACING } from '../theme/layout'
import { Card, ListCard } from '../ui/Card'
import { IconBadge } from '../ui/IconBadge'
import { Chevron, ListRow } from '../ui/ListRow'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

interface Props {
  plan: Plan
  goal: Goal
  onOpenPlan: () => void
  onTryUpgrades: () => void
}

export function GoalSummary({ plan, goal, onOpenPlan, onTryUpgrades }: Props) {
  const statuses = listGoalStatuses(plan, goal)
  if (statuses.length === 0) {
    return (
      <ListCard>
        <ListRow
          title="Set a goal GPA"
          subtitle="See the grades it takes to get there"
          leading={<IconBadge icon="flag-outline" />}
          onPress={onOpenPlan}
        />
      </ListCard>
    )
  }

  return statuses.map((status) => {
    const title = `Goal ${formatGpa(status.targetGpa)} ${status.kind}`
    const tag = getGoalTag(plan, status)
    return (
      <Fragment key={status.kind}>
        <Card>
          <Touchable
            aria-label={`${title}, ${tag.label}`}
            onPress={onOpenPlan}
            style={styles.header}
          >
            <Text variant="title" style={styles.title}>
              {title}
            </Text>
            <Tag {...tag} />
            <Chevron />
          </Touchable>
          <GoalFigures plan={plan} kind={status.kind} status={status} />
        </Card>
        {status.state === 'aboveCeiling' && (
          <GoalNotice plan={plan} status={status} onTryUpgrades={onTryUpgrades} />
        )}
      </Fragment>
    )
  })
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -10,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flex: 1 },
})
