import { isAtLeast, removeFloatNoise } from '../format/rounding'
import type { Course } from '../model/course'
import { sumBy } from '../model/lists'
import { calculateCourseValue, getTopLetter } from '../rules/points'
import type { Plan } from './plan'
import { listPlannedClasses } from './plannedClasses'

export interface ApUpgrade {
  name: string
  /** The planned courses of the class that are worth more at AP. */
  courses: Course[]
  plannedCredits: number
  /** The weighted points that the upgrade adds to the ceiling. */
  pointGain: number
}

/** Ordered by most planned credits, then largest gain, then earliest. */
function listPossibleUpgrades(plan: Plan): ApUpgrade[] {
  const topLetter = getTopLetter(plan.ruleSet)
  const apValue = calculateCourseValue(topLetter, 'ap', plan.ruleSet).weightedValue
  const getGain = ({ level, credits }: Course) =>
    (apValue - calculateCourseValue(topLetter, level, plan.ruleSet).weightedValue) * credits

  const upgrades = listPlannedClasses(plan).map(({ courses, lastCourse }) => {
    const gainingCourses = courses.filter((course) => getGain(course) > 0)
    return {
      name: lastCourse.name,
      courses: gainingCourses,
      plannedCredits: removeFloatNoise(sumBy(courses, ({ credits }) => credits)),
      pointGain: removeFloatNoise(sumBy(gainingCourses, getGain)),
    }
  })
  return upgrades
    .filter(({ pointGain }) => pointGain > 0)
    .sort(
      (first, second) =>
        second.plannedCredits - first.plannedCredits || second.pointGain - first.pointGain,
    )
}

/** The classes to move to AP so that the weighted ceiling reaches `targetGpa`, or null if none do. */
export function findApUpgrades(plan: Plan, targetGpa: number): ApUpgrade[] | null {
  const { ceiling } = plan
  if (!ceiling) return null

  const upgrades: ApUpgrade[] = []
  let points = ceiling.points.weighted
  const isReached = () => isAtLeast(points / ceiling.credits, targetGpa)
  for (const upgrade of listPossibleUpgrades(plan)) {
    if (isReached()) break
    upgrades.push(upgrade)
    points += upgrade.pointGain
  }
  return isReached() ? upgrades : null
}
